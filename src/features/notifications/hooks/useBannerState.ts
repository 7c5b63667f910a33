import { useEffect, useRef, useState } from 'react';
import { useAnnouncement } from '../../../hooks';
import type { Notification } from '../types';

const DISPLAY_DURATION_MS = 6_000;

interface BannerState {
  notification: Notification | undefined;
  /** Ignores a repeated `notification.id`, because push and the WebSocket both deliver it. */
  showBanner: (notification: Notification) => void;
  hideBanner: () => void;
}

export function useBannerState(): BannerState {
  const [notification, setNotification] = useState<Notification>();
  const shownIds = useRef(new Set<string>());
  useAnnouncement(
    notification && `${notification.title}. ${notification.body}`
  );

  useEffect(() => {
    const timer = setTimeout(
      () => setNotification(undefined),
      DISPLAY_DURATION_MS
    );
    return () => clearTimeout(timer);
  }, [notification]);

  return {
    notification,
    showBanner(nextNotification) {
      if (!shownIds.current.has(nextNotification.id)) {
        shownIds.current.add(nextNotification.id);
        setNotification(nextNotification);
      }
    },
    hideBanner: () => setNotification(undefined),
  };
}
