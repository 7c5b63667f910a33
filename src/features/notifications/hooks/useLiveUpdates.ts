import { useEffect, useEffectEvent } from 'react';
import { useIsOffline, useSession } from '../../../api';
import { useAppState } from '../../../hooks';
import { useServices } from '../../../services';
import type { NotificationMessage } from '../../../services';
import { openLiveConnection } from '../liveConnection';
import type { LiveEvent } from '../liveConnection';
import { useCoalescedRefetch } from './useCoalescedRefetch';

/** Refetches on every server event, and passes on each notification that is not muted. */
export function useLiveUpdates(
  onNotification: (message: NotificationMessage) => void
): void {
  const { errorReporter, server } = useServices();
  const session = useSession();
  const isOffline = useIsOffline();
  const isInBackground = useAppState() === 'background';
  const scheduleRefetch = useCoalescedRefetch();

  const handleEvent = useEffectEvent((event: LiveEvent) => {
    // This includes `ready`: the server does not replay the events of a disconnection.
    scheduleRefetch();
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
