import { useSession } from '../../../api';
import { useStoredValue } from '../../../hooks';
import { useExpenses } from './useExpenseQueries';
import { useExpenseQueue } from './useExpenseQueue';

/** The user's unshared purchases, newest first. Dismissed ones are listed, but not suggested. */
export function useShareablePurchases(groupId: string) {
  const { groupDetail } = useExpenses(groupId);
  const { queuedExpenses } = useExpenseQueue();
  const { storage } = useSession();
  const dismissedIds = useStoredValue<string[]>(
    storage,
    `dismissedPurchases/${groupId}`,
    []
  );

  const queuedIds = queuedExpenses.map(
    ({ request }) => request.sourceTransactionId
  );
  const purchases = (groupDetail?.shareablePurchases ?? []).filter(
    ({ transactionId }) => !queuedIds.includes(transactionId)
  );
  return {
    purchases,
    suggestedPurchases: purchases.filter(
      ({ transactionId }) =>
        !dismissedIds.isLoading && !dismissedIds.value.includes(transactionId)
    ),
    dismissPurchases: () =>
      dismissedIds.updateValue(() =>
        purchases.map(({ transactionId }) => transactionId)
      ),
  };
}
