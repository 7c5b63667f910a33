import { useEffect, useEffectEvent } from 'react';
import { useCurrentUser } from '../../account';
import type { ExpenseRequest } from '../types';
import { useStoredValue } from './useStoredValue';

const STORAGE_KEY = 'queuedExpenses';

export interface QueuedExpense {
  userId: string;
  request: ExpenseRequest;
  /** An `unconfirmed` request may have reached the server, which ignores the body of a repeat. */
  state: 'waiting' | 'unconfirmed' | 'rejected';
  rejectionReason?: string;
}

export function isEditable(expense: QueuedExpense): boolean {
  return expense.state !== 'unconfirmed';
}

/** Every new expense is stored here, online or not, until `useExpenseSender` has sent it. */
export function useExpenseQueue() {
  const { id: userId } = useCurrentUser();
  // The server can end a session at any time, which must not lose the unsent expenses.
  const { value: storedExpenses, updateValue: updateQueue } = useStoredValue<
    QueuedExpense[]
  >(STORAGE_KEY, [], { outlivesSession: true });

  /** Replaces the expense `id`, or deletes it if `getReplacement` returns null. */
  async function updateExpense(
    id: string,
    getReplacement: (expense: QueuedExpense) => QueuedExpense | null
  ): Promise<QueuedExpense | undefined> {
    const newQueue = await updateQueue((queue) =>
      queue
        .map((expense) =>
          expense.request.id === id ? getReplacement(expense) : expense
        )
        .filter((expense) => expense !== null)
    );
    return newQueue.find(({ request }) => request.id === id);
  }

  return {
    queuedExpenses: storedExpenses.filter(
      (expense) => expense.userId === userId
    ),
    hasOtherUsersExpenses: storedExpenses.some(
      (expense) => expense.userId !== userId
    ),
    updateExpense,
    enqueueExpense: (request: ExpenseRequest) =>
      updateQueue((queue) => [...queue, { userId, request, state: 'waiting' }]),
    requeueExpense: (request: ExpenseRequest) =>
      updateExpense(request.id, (expense) =>
        isEditable(expense) ? { userId, request, state: 'waiting' } : expense
      ),
    discardExpense: (id: string) =>
      updateExpense(id, (expense) => (isEditable(expense) ? null : expense)),
    discardAllExpenses: () => updateQueue(() => []),
  };
}

/** Returns the queued expenses of a group, or the personal ones if `groupId` is null. */
export function useQueuedExpenses(groupId: string | null): QueuedExpense[] {
  const { queuedExpenses } = useExpenseQueue();
  return queuedExpenses.filter(
    ({ request }) => (request.groupId ?? null) === groupId
  );
}

/** The queue outlives its session, so it is erased when a different user signs in. */
export function useDiscardOtherUsersExpenses(): void {
  const { discardAllExpenses, hasOtherUsersExpenses } = useExpenseQueue();
  const discardExpenses = useEffectEvent(discardAllExpenses);
  useEffect(() => {
    if (hasOtherUsersExpenses) {
      discardExpenses();
    }
  }, [hasOtherUsersExpenses]);
}
