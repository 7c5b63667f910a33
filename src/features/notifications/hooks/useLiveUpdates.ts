import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useIsOffline, useSession } from '../../../api';
import { useAppState } from '../../../hooks';
import { useServices } from '../../../services';
import type { NotificationMessage } from '../../../services';
import { applyLiveEvent } from '../applyLiveEvent';
import { openLiveConnection } from '../liveConnection';
import type { LiveEvent } from '../liveConnection';

/** Refetches what each live event outdates, and passes on each notification that is not muted. */
export function useLiveUpdates(
  onNotification: (message: NotificationMessage) => void
): void {
  const { errorReporter, server } = useServices();
  const session = useSession();
  const isOffline = useIsOffline();
  const isInBackground = useAppState() === 'background';
  const queryClient = useQueryClient();

  const handleEvent = useEffectEvent((event: LiveEvent) => {
    applyLiveEvent(queryClient, event);
    if (event.type === 'notification' && !event.isMuted) {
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
      onEvent: (event) => handleEvent(event),
    });
  }, [errorReporter, isInBackground, isOffline, server, session]);
}
