import { useContext } from 'react';
import {
  Keyboard,
  Platform,
  TextInput,
  useWindowDimensions,
} from 'react-native';
import Modal from 'react-native-modal';
import { useReducedMotion } from '../../hooks';
import { useTheme } from '../../theme';
import { LockOverlayHost } from './LockOverlayHost';
import { SheetPanel } from './SheetPanel';
import type { SheetPanelProps } from './SheetPanel';
import { SheetStateContext } from './toastDisplay';
import { useQueuedSheet } from './useQueuedSheet';

const ANIMATION_DURATION_MS = 220;

export interface BottomSheetProps extends SheetPanelProps {
  isVisible: boolean;
  /** Called once the sheet is gone. Navigate or open a system picker here. */
  onHidden?: () => void;
  /**
   * Covers an open sheet instead of waiting for it to close, as a sheet inside another always
   * does. Its content then reads the open sheet's contexts, so it must include its own providers.
   */
  canInterrupt?: boolean;
}

/**
 * On Android, `autoFocus` requests the keyboard before the modal's window has the focus, and the
 * system ignores the request. React Native skips `focus()` on a focused input, hence the `blur()`.
 */
function showKeyboardForFocusedInput(): void {
  if (Platform.OS === 'android' && !Keyboard.isVisible()) {
    const input = TextInput.State.currentlyFocusedInput();
    input?.blur();
    input?.focus();
  }
}

/** A sheet that opens while another is open waits until that one has closed. */
export function BottomSheet(props: BottomSheetProps) {
  const { backdropOpacity, tw } = useTheme();
  const { isVisible, onHidden, canInterrupt = false } = props;
  const isInsideSheet = useContext(SheetStateContext) !== null;
  const { isPresented, interruptions, releaseModal } = useQueuedSheet({
    isVisible,
    interruptingPanel: canInterrupt || isInsideSheet ? props : null,
    onHidden,
  });
  const { width, height } = useWindowDimensions();
  // The library treats a duration of 0 as unset.
  const durationMs = useReducedMotion() ? 1 : ANIMATION_DURATION_MS;
  // `onModalHide` precedes the native dismissal, during which iOS cannot present a modal.
  const hiddenEventProps =
    Platform.OS === 'ios'
      ? { onDismiss: releaseModal }
      : { onModalHide: releaseModal };
  const { onClose } = interruptions.at(-1)?.panel ?? props;

  return (
    <Modal
      isVisible={isPresented}
      onBackdropPress={onClose}
      onBackButtonPress={onClose}
      onAccessibilityEscape={onClose}
      onModalShow={showKeyboardForFocusedInput}
      {...hiddenEventProps}
      accessibilityViewIsModal
      animationInTiming={durationMs}
      animationOutTiming={durationMs}
      backdropOpacity={backdropOpacity}
      backdropTransitionInTiming={durationMs}
      backdropTransitionOutTiming={durationMs}
      deviceWidth={width}
      deviceHeight={height}
      statusBarTranslucent
      useNativeDriver
      useNativeDriverForBackdrop
      style={tw`m-0`}
    >
      <LockOverlayHost>
        <SheetPanel {...props} isCovered={interruptions.length > 0} />
        {interruptions.map(({ id, panel }, index) => (
          <SheetPanel
            key={id}
            {...panel}
            isCovered={index < interruptions.length - 1}
          />
        ))}
      </LockOverlayHost>
    </Modal>
  );
}
