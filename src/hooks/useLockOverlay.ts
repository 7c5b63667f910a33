import { createContext, useContext } from 'react';
import type { ReactElement } from 'react';

/** An opaque screen that hides the whole app, or null. */
export const LockOverlayContext = createContext<ReactElement | null>(null);

/** Returns whether the app is locked or out of the foreground. */
export function useHasLockOverlay(): boolean {
  return useContext(LockOverlayContext) !== null;
}
