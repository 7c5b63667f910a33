import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import uuid from 'react-native-uuid';
import {
  ApiError,
  CancelledError,
  invalidateResources,
  unwrapResponse,
  useApi,
  useIsOffline,
} from '../../../api';
import { i18n } from '../../../i18n';
import { insertCachedExpense } from './useExpenseQueries';
import {
  useDiscardOtherUsersExpenses,
  useExpenseQueue,
} from './useExpenseQueue';

/** Returns why the server rejected an expense, or undefined if a retry can still succeed. */
function getRejectionReason(error: unknown): string | undefined {
  if (
    !(error instanceof ApiError) ||
    error.status >= 500 ||
    error.status === 429
  ) {
    return undefined;
  }
  return error.status === 404
    ? i18n.t('expenses:queue.notMember')
    : error.message;
}

/** Sends the queued expenses in order, and retries each until the server saves or rejects it. */
export function useExpenseSender(): void {
  const api = useApi();
  const queryClient = useQueryClient();
  const isOffline = useIsOffline();
  const { queuedExpenses, updateExpense } = useExpenseQueue();
  const nextExpense = queuedExpenses.find(({ state }) => state !== 'rejected');
  const nextId = nextExpense?.request.id;
  useDiscardOtherUsersExpenses();

  async function sendExpense(id: string): Promise<void> {
    const expense = await updateExpense(id, (queuedExpense) => ({
      ...queuedExpense,
      state: 'unconfirmed',
    }));
    if (expense === undefined) {
      return;
    }
    try {
      // The server deduplicates by `id`. A new key keeps the client from reusing another expense's.
      const headers = { 'Idempotency-Key': uuid.v4() };
      const savedExpense = await unwrapResponse(
        api.POST('/expenses', { body: expense.request, headers })
      );
      insertCachedExpense(queryClient, savedExpense);
    } catch (error) {
      const rejectionReason = getRejectionReason(error);
      if (rejectionReason === undefined) {
        throw error;
      }
      await updateExpense(id, () => ({
        ...expense,
        state: 'rejected',
        rejectionReason,
      }));
      return;
    }
    // Settle up warns of a queued expense, so it stays queued while the balances are refetched.
    await invalidateResources(queryClient, ['groups']);
    await updateExpense(id, () => null);
  }

  const { mutate: startSending, isPending } = useMutation({
    mutationFn: sendExpense,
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
