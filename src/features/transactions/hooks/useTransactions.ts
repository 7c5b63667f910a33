import { useInfiniteQuery, useQueryClient } from '@tanstack/react-query';
import type { InfiniteData } from '@tanstack/react-query';
import { useEffect } from 'react';
import {
  CURSOR_PAGINATION,
  PERSISTED,
  keepFirstPage,
  listPageResults,
  queryKeys,
  unwrapResponse,
  useApi,
} from '../../../api';
import type { CursorPage } from '../../../api';
import { getPeriodBounds, hasActiveFilter } from '../transactionFilters';
import type { TransactionFilters } from '../transactionFilters';
import type { Transaction } from '../types';

export type TransactionPages = InfiniteData<CursorPage<Transaction>>;

/** The whole history of the account, a wallet or a card is persisted. Searches are not. */
export function useTransactions(filters: TransactionFilters = {}) {
  const api = useApi();
  const { walletId, cardId, period, ...searchFilters } = filters;
  const isSearch = hasActiveFilter({ period, ...searchFilters });

  return useInfiniteQuery({
    ...CURSOR_PAGINATION,
    queryKey: queryKeys.transactions(filters),
    queryFn: ({ pageParam: cursor }) => {
      const bounds = period && getPeriodBounds(period);
      const query = { walletId, cardId, ...searchFilters, ...bounds, cursor };
      return unwrapResponse(api.GET('/transactions', { params: { query } }));
    },
    meta: isSearch ? undefined : PERSISTED,
  });
}

/** Returns the transaction from any cached list, with no request. */
export function useCachedTransaction(
  transactionId: string
): Transaction | undefined {
  return useQueryClient()
    .getQueriesData<TransactionPages>({ queryKey: queryKeys.transactions({}) })
    .flatMap(([, pages]) => listPageResults(pages))
    .find(({ id }) => id === transactionId);
}

/**
 * Drops the history's later pages on unmount. RecentTransactions keeps that query active, and
 * each refetch requests every cached page.
 */
export function useTrimHistoryOnUnmount(cardId: string | undefined): void {
  const queryClient = useQueryClient();
  useEffect(() => {
    const queryKey = queryKeys.transactions({ cardId });
    return () => {
      queryClient.setQueryData<TransactionPages>(
        queryKey,
        (pages) => pages && keepFirstPage(pages),
        { updatedAt: queryClient.getQueryState(queryKey)?.dataUpdatedAt }
      );
    };
  }, [cardId, queryClient]);
}
