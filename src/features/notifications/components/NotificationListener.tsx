import { NavigationContainerRefContext } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useContext, useEffect, useEffectEvent } from 'react';
import type { StackRoute } from '../../../navigation/routes';
import type { NotificationMessage, PushMessage } from '../../../services';
import { applyNotification } from '../applyLiveEvent';
import { useLiveUpdates } from '../hooks/useLiveUpdates';
import { useOpenNotification } from '../hooks/useOpenNotification';
import { usePushRegistration } from '../hooks/usePushRegistration';
import { usePushService } from '../hooks/usePushService';
import type { Notification } from '../types';
import { useCelebrateReceivedMoney } from './CelebrationProvider';

interface NotificationListenerProps {
  /** Called once for each channel that delivers a notification in the foreground. */
  onAlert: (notification: Notification) => void;
}

/** Listens to the live connection and to push, and opens the subject of a tapped push. */
export function NotificationListener({ onAlert }: NotificationListenerProps) {
  const pushService = usePushService();
  const openNotification = useOpenNotification();
  const celebrateReceivedMoney = useCelebrateReceivedMoney();
  const queryClient = useQueryClient();
  const navigationContainer = useContext(NavigationContainerRefContext);

  function isThreadOpen({ subjectId }: Notification): boolean {
    const route = navigationContainer?.getCurrentRoute() as
      StackRoute | undefined;
    return route?.name === 'SupportCase' && route.params?.caseId === subjectId;
  }

  function handleNotification({
    notification,
    isOwnChange,
  }: NotificationMessage): void {
    // A payment approval opens its own screen, and the user's own change has its toast.
    if (
      notification.subjectType !== 'payment_approval' &&
      !isOwnChange &&
      !isThreadOpen(notification)
    ) {
      onAlert(notification);
      celebrateReceivedMoney(notification);
    }
  }

  const handlePushMessage = useEffectEvent((message: PushMessage) => {
    if (message.isOpened) {
      openNotification(message.notification);
    } else {
      applyNotification(queryClient, message.notification);
      handleNotification(message);
    }
  });

  useLiveUpdates(handleNotification);
  usePushRegistration();
  useEffect(
    () => pushService.onMessage((message) => handlePushMessage(message)),
    [pushService]
  );

  return null;
}
