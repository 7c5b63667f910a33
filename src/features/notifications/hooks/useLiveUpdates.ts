import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';
import { useIsOffline, useSession } from '../../../api';
import { useAppState } from '../../../hooks';
import { useServices } from '../../../services';
import type { NotificationMessage } from '../../../services';
import { applyLiveEvent } from '../applyLiveEvent';
import { openLiveConnection } from '../liveConnection';
import type { LiveEventHandler } from '../liveConnection';
import { useMarkSeen } from './useMarkSeen';

/** Refetches what each live event outdates, and passes on each notification that is not muted. */
export function useLiveUpdates(
  onNotification: (message: NotificationMessage) => void
): void {
  const { errorReporter, server } = useServices();
  const session = useSession();
  const isOffline = useIsOffline();
  const isInBackground = useAppState() === 'background';
  const queryClient = useQueryClient();
  const markSeen = useMarkSeen();

  const handleEvent = useEffectEvent<LiveEventHandler>((event, acknowledge) => {
    applyLiveEvent(queryClient, event);
    // In the background, the socket stays open until React runs the cleanup below.
    if (
      event.type !== 'notification' ||
      AppState.currentState === 'background'
    ) {
      return;
    }
    const { notification } = event;
    markSeen([notification]);
    // The server sends an unacknowledged security notification by SMS and mail.
    if (notification.category === 'security') {
      acknowledge(notification.id);
    }
    if (!event.isMuted) {
      onNotification(event);
    }
  });

  // A socket can break with no close event while the app is suspended or offline, so each
  // return opens a new one.
  useEffect(() => {
    if (isOffline || isInBackground) {
      return;
    }
    return openLiveConnection({
      errorReporter,
      server,
      session,
      onEvent: (event, acknowledge) => handleEvent(event, acknowledge),
    });
  }, [errorReporter, isInBackground, isOffline, server, session]);
}
