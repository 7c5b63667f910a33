import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import {
  CancelledError,
  isPermanentRejection,
  useIsOffline,
} from '../../../api';
import { i18n } from '../../../i18n';

/** Returns why the server rejected a queued request. It rethrows an error that a retry can fix. */
export function getRejectionReason(error: unknown): string {
  if (!isPermanentRejection(error)) {
    throw error;
  }
  return error.status === 404
    ? i18n.t('expenses:queue.notMember')
    : error.message;
}

/** Calls `sendItem` with `nextId` while the app is online, and retries until it resolves. */
export function useQueueWorker(
  nextId: string | undefined,
  sendItem: (id: string) => Promise<void>
): void {
  const isOffline = useIsOffline();
  const { mutate: startSending, isPending } = useMutation({
    mutationFn: sendItem,
    // Retries back off, and pause while the app is offline.
    networkMode: 'online',
    retry: (_failureCount, error) => !(error instanceof CancelledError),
  });

  useEffect(() => {
    if (nextId !== undefined && !isOffline && !isPending) {
      startSending(nextId);
    }
  }, [isOffline, isPending, nextId, startSending]);
}
