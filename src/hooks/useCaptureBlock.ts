import { useLayoutEffect } from 'react';
import { useServices } from '../services';

/** Keeps the app out of screenshots and recordings while the caller is mounted and `isActive`. */
export function useCaptureBlock(isActive = true): void {
  const { captureBlocker } = useServices();
  useLayoutEffect(
    () => (isActive ? captureBlocker.blockCapture() : undefined),
    [captureBlocker, isActive]
  );
}
