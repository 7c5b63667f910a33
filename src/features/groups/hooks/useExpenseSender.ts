import { useQueryClient } from '@tanstack/react-query';
import uuid from 'react-native-uuid';
import { invalidateResources, unwrapResponse, useApi } from '../../../api';
import { insertCachedExpense } from './useExpenseQueries';
import {
  useDiscardOtherUsersExpenses,
  useExpenseQueue,
} from './useExpenseQueue';
import { getRejectionReason, useQueueWorker } from './useQueueWorker';
import { useReceiptSender } from './useReceiptSender';

/**
 * Sends the queued expenses in order, and retries each until the server saves or rejects it.
 * The queue stops before the expense `pausedId`.
 */
export function useExpenseSender(pausedId: string | null): void {
  const api = useApi();
  const queryClient = useQueryClient();
  const { queuedExpenses, updateExpense } = useExpenseQueue();
  const nextId = queuedExpenses.find(({ state }) => state !== 'rejected')
    ?.request.id;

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
      await updateExpense(id, () => ({
        ...expense,
        state: 'rejected',
        rejectionReason,
      }));
      return;
    }
    // Settle up warns of a queued expense, so it stays queued while the balances are refetched.
    await invalidateResources(queryClient, ['groups']);
    await updateExpense(id, () =>
      expense.receipt ? { ...expense, state: 'saved' } : null
    );
  }

  useDiscardOtherUsersExpenses();
  useQueueWorker(nextId === pausedId ? undefined : nextId, sendExpense);
  useReceiptSender();
}
