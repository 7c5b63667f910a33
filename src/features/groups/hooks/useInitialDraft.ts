import { useQueryClient } from '@tanstack/react-query';
import { useSession } from '../../../api';
import { useStoredValue } from '../../../hooks';
import type { StackRoutes } from '../../../navigation/routes';
import { HOME_CURRENCY } from '../../../utils/currencies';
import { useTripCurrency } from '../../trips';
import type { ExpenseDraft } from '../expenseDraft';
import { buildEmptyDraft, buildPurchaseDraft } from '../expenseRequests';
import { useCurrencyLookup } from './useCurrencyLookup';
import { findLatestCachedExpense } from './useExpenseQueries';
import { useGroups } from './useGroupQueries';

interface LastSelection {
  groupId: string | null;
  currency: string;
}

export function useLastSelection() {
  const { storage } = useSession();
  return useStoredValue<LastSelection>(storage, 'lastExpenseSelection', {
    groupId: null,
    currency: HOME_CURRENCY,
  });
}

/** Returns the values that a new expense starts with, or undefined while the last selection loads. */
export function useInitialDraft(
  params: StackRoutes['AddExpense']
): ExpenseDraft | undefined {
  const queryClient = useQueryClient();
  const groups = useGroups();
  const tripCurrency = useTripCurrency();
  const lookUpCurrency = useCurrencyLookup();
  const { value: lastSelection, isLoading } = useLastSelection();
  if (isLoading) {
    return undefined;
  }

  const group = params
    ? groups.find(({ id }) => id === params.groupId)
    : (groups.find(({ id }) => id === lastSelection.groupId) ?? groups[0]);
  const purchase = params?.purchase;
  if (purchase) {
    const currency = lookUpCurrency(purchase.currency, purchase.amount);
    return buildPurchaseDraft(purchase, group, currency);
  }
  // A member who has no trip of their own starts in the currency that the others use.
  const groupCurrency =
    group && group.id !== lastSelection.groupId
      ? findLatestCachedExpense(queryClient, group.id)?.currency
      : undefined;
  return buildEmptyDraft(
    group,
    lookUpCurrency(tripCurrency ?? groupCurrency ?? lastSelection.currency)
  );
}
