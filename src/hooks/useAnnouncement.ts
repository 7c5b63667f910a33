import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useHasLockOverlay } from './useLockOverlay';

/** Has the screen reader speak `message` when it appears or changes, but never behind the lock. */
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
