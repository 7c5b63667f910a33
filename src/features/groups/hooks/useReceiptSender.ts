import { i18n } from '../../../i18n';
import { useServices } from '../../../services';
import { useReceiptUploader } from '../../transactions';
import { useExpenseQueue } from './useExpenseQueue';
import { getRejectionReason, useQueueWorker } from './useQueueWorker';

/** Uploads the receipts of saved expenses. It has its own worker, so that no expense waits for a file. */
export function useReceiptSender(): void {
  const { fileStore } = useServices();
  const uploadReceipt = useReceiptUploader();
  const { queuedReceipts, updateExpense } = useExpenseQueue();
  const nextExpense = queuedReceipts.find(
    ({ rejectionReason }) => rejectionReason === undefined
  );

  /** Returns the reason for a rejection, if there is one. */
  async function uploadStoredFile(id: string): Promise<string | undefined> {
    const expense = queuedReceipts.find(({ request }) => request.id === id);
    const file =
      expense?.receipt && (await fileStore.findFile(expense.receipt.fileKey));
    if (!file) {
      return i18n.t('expenses:receipt.missing');
    }
    return uploadReceipt({ type: 'expense', id }, file).then(
      () => undefined,
      getRejectionReason
    );
  }

  async function sendReceipt(id: string): Promise<void> {
    const rejectionReason = await uploadStoredFile(id);
    await updateExpense(id, (expense) =>
      rejectionReason === undefined ? null : { ...expense, rejectionReason }
    );
  }

  useQueueWorker(nextExpense?.request.id, sendReceipt);
}
