import { useEffect, useEffectEvent } from 'react';
import uuid from 'react-native-uuid';
import { useStoredValue } from '../../../hooks';
import { logError, useServices } from '../../../services';
import { useCurrentUser } from '../../account';
import type { DraftReceipt, StoredReceipt } from '../expenseDraft';
import type { ExpenseRequest } from '../types';

const STORAGE_KEY = 'queuedExpenses';

export interface QueuedExpense {
  userId: string;
  request: ExpenseRequest;
  /**
   * An `unconfirmed` request may have reached the server, which ignores the body of a repeat.
   * A `saved` expense stays in the queue only for its receipt.
   */
  state: 'waiting' | 'unconfirmed' | 'rejected' | 'saved';
  /** Of the receipt if `state` is `saved`, and otherwise of the expense. */
  rejectionReason?: string;
  receipt?: StoredReceipt;
}

export function isEditable({ state }: QueuedExpense): boolean {
  return state === 'waiting' || state === 'rejected';
}

function listFileKeys(queue: QueuedExpense[]): string[] {
  return queue.flatMap(({ receipt }) => receipt?.fileKey ?? []);
}

/** The stored queue of every user. A receipt's file is deleted when it leaves the queue. */
function useStoredQueue() {
  const { cacheStore, errorReporter, fileStore } = useServices();
  // The server can end a session at any time, which must not lose the unsent expenses.
  const { value: storedExpenses, updateValue } = useStoredValue<
    QueuedExpense[]
  >(cacheStore, STORAGE_KEY, []);

  async function updateQueue(
    getNewQueue: (queue: QueuedExpense[]) => QueuedExpense[]
  ): Promise<QueuedExpense[]> {
    let oldKeys: string[] = [];
    const newQueue = await updateValue((queue) => {
      oldKeys = listFileKeys(queue);
      return getNewQueue(queue);
    });
    const newKeys = listFileKeys(newQueue);
    const unusedKeys = oldKeys.filter((key) => !newKeys.includes(key));
    await Promise.all(unusedKeys.map(fileStore.deleteFile)).catch((error) =>
      logError(errorReporter, 'deleteFiles', error)
    );
    return newQueue;
  }

  return { storedExpenses, updateQueue };
}

/** Every new expense is stored here, online or not, until it and its receipt have been sent. */
export function useExpenseQueue() {
  const { id: userId } = useCurrentUser();
  const { fileCleaner, fileStore } = useServices();
  const { storedExpenses, updateQueue } = useStoredQueue();
  const ownExpenses = storedExpenses.filter(
    (expense) => expense.userId === userId
  );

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

  /** A picked file does not survive a restart, so the queue keeps a copy of it. */
  async function storeReceipt(
    receipt: DraftReceipt
  ): Promise<StoredReceipt | undefined> {
    if (receipt === null || 'fileKey' in receipt) {
      return receipt ?? undefined;
    }
    const fileKey = uuid.v4();
    await fileStore.storeFile(fileKey, receipt);
    return { fileKey, name: receipt.name };
  }

  /** Call it once the queue is written. Until then, a retry needs the picked file. */
  function deletePickedReceipt(receipt: DraftReceipt): void {
    if (receipt !== null && !('fileKey' in receipt)) {
      fileCleaner.deletePickedFiles([receipt]);
    }
  }

  return {
    queuedExpenses: ownExpenses.filter(({ state }) => state !== 'saved'),
    queuedReceipts: ownExpenses.filter(({ state }) => state === 'saved'),
    hasOtherUsersExpenses: ownExpenses.length < storedExpenses.length,
    updateExpense,
    async enqueueExpense(
      request: ExpenseRequest,
      draftReceipt: DraftReceipt = null
    ) {
      const receipt = await storeReceipt(draftReceipt);
      await updateQueue((queue) => [
        ...queue,
        { userId, request, receipt, state: 'waiting' },
      ]);
      deletePickedReceipt(draftReceipt);
    },
    async requeueExpense(request: ExpenseRequest, draftReceipt: DraftReceipt) {
      const receipt = await storeReceipt(draftReceipt);
      await updateExpense(request.id, (expense) =>
        isEditable(expense)
          ? { userId, request, receipt, state: 'waiting' }
          : expense
      );
      deletePickedReceipt(draftReceipt);
    },
    discardExpense: (id: string) =>
      updateExpense(id, (expense) => (isEditable(expense) ? null : expense)),
    discardReceipt: (expenseId: string) => updateExpense(expenseId, () => null),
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

/** Returns a function that erases a user's queued expenses and receipts. It needs no session. */
export function useDiscardUserExpenses(): (userId: string) => Promise<void> {
  const { updateQueue } = useStoredQueue();
  return async (userId) => {
    await updateQueue((queue) =>
      queue.filter((expense) => expense.userId !== userId)
    );
  };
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
