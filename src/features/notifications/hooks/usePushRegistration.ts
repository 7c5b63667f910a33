import { useEffect } from 'react';
import { useIsOffline } from '../../../api';
import { logError, useServices } from '../../../services';
import { usePushPermission } from './usePushPermission';
import { usePushService } from './usePushService';

/** Registers at each launch and reconnection, because a device token can change. */
export function usePushRegistration(): void {
  const { errorReporter } = useServices();
  const pushService = usePushService();
  const isGranted = usePushPermission() === 'granted';
  const isOffline = useIsOffline();

  useEffect(() => {
    if (isGranted && !isOffline) {
      pushService
        .getToken()
        .then((token) => pushService.register(token))
        // Until the next attempt, notifications still reach the inbox and the live connection.
        .catch((error) => logError(errorReporter, 'registerPushToken', error));
    }
  }, [errorReporter, isGranted, isOffline, pushService]);
}
