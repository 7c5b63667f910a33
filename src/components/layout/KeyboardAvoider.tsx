import { useEffect, useState } from 'react';
import { Keyboard, View } from 'react-native';
import type { KeyboardEvent, ViewProps } from 'react-native';

/** Returns the y coordinate of the keyboard's top edge, or undefined while it is closed. */
function useKeyboardTop(): number | undefined {
  const [keyboardTop, setKeyboardTop] = useState(() =>
    Keyboard.isVisible() ? Keyboard.metrics()?.screenY : undefined
  );

  useEffect(() => {
    function handleShow(event: KeyboardEvent): void {
      setKeyboardTop(event.endCoordinates.screenY);
    }
    function handleHide(): void {
      setKeyboardTop(undefined);
    }
    // Only iOS sends the "will" events.
    const subscriptions = [
      Keyboard.addListener('keyboardWillChangeFrame', (event) =>
        Keyboard.scheduleLayoutAnimation(event)
      ),
      Keyboard.addListener('keyboardWillShow', handleShow),
      Keyboard.addListener('keyboardDidShow', handleShow),
      Keyboard.addListener('keyboardWillHide', handleHide),
      Keyboard.addListener('keyboardDidHide', handleHide),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);

  // With "Prefer Cross-Fade Transitions", iOS reports 0 for a closed keyboard.
  return keyboardTop || undefined;
}

/**
 * Pads itself by its overlap with the keyboard. Its parent must start at the top of the window.
 * KeyboardAvoidingView would ignore a keyboard that an earlier screen left open.
 */
export function KeyboardAvoider({ style, ...viewProps }: ViewProps) {
  const [viewBottom, setViewBottom] = useState(0);
  const keyboardTop = useKeyboardTop() ?? viewBottom;
  return (
    <View
      onLayout={({ nativeEvent: { layout } }) =>
        setViewBottom(layout.y + layout.height)
      }
      style={[style, { paddingBottom: Math.max(0, viewBottom - keyboardTop) }]}
      {...viewProps}
    />
  );
}
