import { useContext } from 'react';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { LockOverlayContext } from '../../hooks';
import { useTheme } from '../../theme';

/**
 * Draws the lock overlay over `children`, which stay mounted. A native modal is drawn above the
 * app's root view, so each modal needs a host of its own.
 */
export function LockOverlayHost({ children }: PropsWithChildren) {
  const { tw } = useTheme();
  const overlay = useContext(LockOverlayContext);
  return (
    <>
      {/* A collapsable view would be recreated when `aria-hidden` changes, and drop the focus. */}
      <View
        aria-hidden={overlay !== null}
        collapsable={false}
        pointerEvents="box-none"
        style={tw`flex-1`}
      >
        {children}
      </View>
      {overlay && <View style={tw`absolute inset-0 z-10`}>{overlay}</View>}
    </>
  );
}
