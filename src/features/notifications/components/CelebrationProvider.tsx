import { useCallback, useEffect, useRef, useState } from 'react';
import type { PropsWithChildren } from 'react';
import { Confetti } from '../../../components';
import { createRequiredContext } from '../../../utils/createRequiredContext';
import type { Notification } from '../types';

const CONFETTI_DURATION_MS = 3_000;

const [CelebrationContext, useCelebrateReceivedMoney] =
  createRequiredContext<(notification: Notification) => void>(
    'CelebrationContext'
  );

export { useCelebrateReceivedMoney };

/** Draws confetti over `children`, once for each unread notification of received money. */
export function CelebrationProvider({ children }: PropsWithChildren) {
  const [notificationId, setNotificationId] = useState<string | null>(null);
  const celebratedIds = useRef(new Set<string>());

  const celebrateReceivedMoney = useCallback(
    ({ id, kind, readAt }: Notification) => {
      if (
        kind === 'money_received' &&
        !readAt &&
        !celebratedIds.current.has(id)
      ) {
        celebratedIds.current.add(id);
        setNotificationId(id);
      }
    },
    []
  );

  useEffect(() => {
    const timer = setTimeout(
      () => setNotificationId(null),
      CONFETTI_DURATION_MS
    );
    return () => clearTimeout(timer);
  }, [notificationId]);

  return (
    <CelebrationContext value={celebrateReceivedMoney}>
      {children}
      {notificationId !== null && <Confetti key={notificationId} />}
    </CelebrationContext>
  );
}
