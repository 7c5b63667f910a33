import { createContext, useContext, useLayoutEffect, useState } from 'react';
import type { PropsWithChildren, ReactNode } from 'react';
import { View, useWindowDimensions } from 'react-native';
import { useTheme } from '../../theme';
import { SheetStateContext, useToastDisplay } from '../overlays/toastDisplay';
import { ToastMessage } from '../overlays/ToastMessage';

// The height of a header, less a margin: three lines of a toast at the default text size.
const MAX_TOAST_HEIGHT = 64;

/** What each screen's header shows over its title while there is no toast. */
export const HeaderOverlayContext = createContext<ReactNode>(null);

/** The space between a header's buttons. It contains no control, so a toast or a banner may cover it. */
export function HeaderTitleSlot({ children }: PropsWithChildren) {
  const { tw } = useTheme();
  const overlay = useContext(HeaderOverlayContext);
  const isInSheet = useContext(SheetStateContext) !== null;
  const { toast, setIsInHeader } = useToastDisplay();
  const { width, fontScale } = useWindowDimensions();
  const layoutKey = [width, fontScale, toast?.message].join();
  const [oversizedKey, setOversizedKey] = useState<string>();
  const hasToast = toast !== null && layoutKey !== oversizedKey;

  useLayoutEffect(() => {
    if (hasToast) {
      setIsInHeader(true);
      return () => setIsInHeader(false);
    }
  }, [hasToast, setIsInHeader]);

  return (
    <View style={tw`min-w-0 flex-1 justify-center self-stretch`}>
      {children}
      {hasToast ? (
        <View style={tw`pointer-events-none absolute inset-0 bg-background`}>
          {/* Yoga limits text to its container's height, so this one exceeds MAX_TOAST_HEIGHT. */}
          <View style={tw`absolute -inset-y-6 inset-x-0 justify-center`}>
            <ToastMessage
              toast={toast}
              onLayout={({ nativeEvent: { layout } }) =>
                layout.height > MAX_TOAST_HEIGHT && setOversizedKey(layoutKey)
              }
            />
          </View>
        </View>
      ) : (
        overlay &&
        !isInSheet && <View style={tw`absolute inset-0`}>{overlay}</View>
      )}
    </View>
  );
}
