import Big from 'big.js';
import type { Schemas } from '../../../api';
import { useRecentTransactions } from '../../transactions';

/** Returns the latest card purchase on Home whose price is the total of an unlinked `request`. */
export function useMatchingPurchase({
  total,
  currency,
  sourceTransactionId,
}: Schemas['CreateSplitRequest']): Schemas['Transaction'] | undefined {
  const { data } = useRecentTransactions();
  if (sourceTransactionId !== undefined) {
    return undefined;
  }
  return data?.results.find(
    (row) =>
      row.kind === 'card_purchase' &&
      (row.state === 'pending' || row.state === 'settled') &&
      row.parentId === null &&
      !row.isCash &&
      row.localCurrency === currency &&
      Big(total).eq(row.localAmount ?? 0)
  );
}
