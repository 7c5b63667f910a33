import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useHasLockOverlay } from './useLockOverlay';

/** Announces `message` to screen readers when it changes, unless the lock overlay is shown. */
export function useAnnouncement(message: string | undefined): void {
  const hasLockOverlay = useHasLockOverlay();
  const lastMessage = useRef<string>(undefined);

  useEffect(() => {
    if (hasLockOverlay || message === lastMessage.current) {
      return;
    }
    lastMessage.current = message;
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [hasLockOverlay, message]);
}
