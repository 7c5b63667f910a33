import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useIsCovered } from './useCover';

/** Has the screen reader speak `message` when it appears or changes, but never behind the lock. */
export function useAnnouncement(message: string | undefined): void {
  const isCovered = useIsCovered();
  const lastMessage = useRef<string>(undefined);

  useEffect(() => {
    if (isCovered || message === lastMessage.current) {
      return;
    }
    lastMessage.current = message;
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [isCovered, message]);
}
