import { useEffect, useEffectEvent } from 'react';
import type { PushMessage } from '../../../services';
import { useIsOwnCardChange } from '../hooks/useIsOwnCardChange';
import { useLiveUpdates } from '../hooks/useLiveUpdates';
import { useRefetchInbox } from '../hooks/useNotifications';
import { useOpenNotification } from '../hooks/useOpenNotification';
import { usePushRegistration } from '../hooks/usePushRegistration';
import { usePushService } from '../hooks/usePushService';
import type { Notification } from '../types';

interface NotificationListenerProps {
  /** Called once for each channel that delivers a notification in the foreground. */
  onAlert: (notification: Notification) => void;
}

/** Listens to the live connection and to push, and opens the subject of a tapped push. */
export function NotificationListener({ onAlert }: NotificationListenerProps) {
  const pushService = usePushService();
  const openNotification = useOpenNotification();
  const refetchInbox = useRefetchInbox();
  const isOwnCardChange = useIsOwnCardChange();

  function handleNotification(notification: Notification): void {
    // A payment approval opens its own screen, and the user's own change has its toast.
    if (
      notification.subjectType !== 'payment_approval' &&
      !isOwnCardChange(notification)
    ) {
      onAlert(notification);
    }
  }

  const handlePushMessage = useEffectEvent(
    ({ notification, isOpened }: PushMessage) => {
      if (isOpened) {
        openNotification(notification);
      } else {
        refetchInbox();
        handleNotification(notification);
      }
    }
  );

  useLiveUpdates(handleNotification);
  usePushRegistration();
  useEffect(
    () => pushService.onMessage((message) => handlePushMessage(message)),
    [pushService]
  );

  return null;
}
