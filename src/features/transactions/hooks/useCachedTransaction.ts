import { useQueryClient } from '@tanstack/react-query';
import { listPageResults, queryKeys } from '../../../api';
import type { Transaction } from '../types';
import { useRecentTransactions } from './useRecentTransactions';
import type { TransactionPages } from './useTransactionPages';

/** Returns the transaction from any cached list, with no request. */
export function useCachedTransaction(
  transactionId: string
): Transaction | undefined {
  const recentRows = useRecentTransactions().data?.results ?? [];
  const listedRows = useQueryClient()
    .getQueriesData<TransactionPages>({ queryKey: queryKeys.transactions({}) })
    .flatMap(([, pages]) => listPageResults(pages));
  return [...recentRows, ...listedRows].find(({ id }) => id === transactionId);
}
