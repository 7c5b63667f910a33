import { useCallback } from 'react';
import { logError, useServices } from '../../../services';
import type { Notification } from '../types';
import { usePushService } from './usePushService';

/** Returns a function that keeps the phone from alerting about notifications shown in the app. */
export function useMarkSeen(): (notifications: Notification[]) => void {
  const { errorReporter } = useServices();
  const pushService = usePushService();
  return useCallback(
    (notifications) => {
      pushService
        .markSeen(notifications.map(({ id }) => id))
        .catch((error) => logError(errorReporter, 'markSeen', error));
    },
    [errorReporter, pushService]
  );
}
