import { useRef } from 'react';
import { useAnnouncement, useScreenMessage } from '../../../hooks';
import type { Notification } from '../types';

const DISPLAY_DURATION_MS = 6_000;

interface BannerState {
  notification: Notification | null;
  /** Ignores a repeated `notification.id`, because push and the WebSocket both deliver it. */
  showBanner: (notification: Notification) => void;
  hideBanner: () => void;
}

export function useBannerState(): BannerState {
  const [notification, setNotification] =
    useScreenMessage<Notification>(DISPLAY_DURATION_MS);
  const shownIds = useRef(new Set<string>());
  useAnnouncement(
    notification ? `${notification.title}. ${notification.body}` : undefined
  );

  return {
    notification,
    showBanner(nextNotification) {
      if (!shownIds.current.has(nextNotification.id)) {
        shownIds.current.add(nextNotification.id);
        setNotification(nextNotification);
      }
    },
    hideBanner: () => setNotification(null),
  };
}
