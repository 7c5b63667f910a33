import { useIsFocused } from '@react-navigation/native';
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
  useHomeSection,
} from '../../../api';
import type { CursorPage, Schemas } from '../../../api';
import {
  getPeriodBounds,
  hasActiveFilter,
  matchesFilters,
} from '../transactionFilters';
import type { TransactionFilters } from '../transactionFilters';
import type { Transaction } from '../types';

export type TransactionPages = InfiniteData<CursorPage<Transaction>>;

function listRowsBefore(
  recent: Schemas['RecentTransactions'],
  rows: Transaction[]
): Transaction[] {
  const recentIds = new Set(recent.results.map(({ id }) => id));
  return recent.hasOlderRows ? rows.filter(({ id }) => !recentIds.has(id)) : [];
}

function createRowMatcher(
  filters: TransactionFilters,
  listedRows: Transaction[]
): (row: Transaction) => boolean {
  // A card's list also has the rows of the cards that it replaced.
  const listedCardIds = new Set(listedRows.map(({ cardId }) => cardId));
  return (row) => {
    const cardId = listedCardIds.has(row.cardId) ? undefined : filters.cardId;
    return matchesFilters(row, { ...filters, cardId });
  };
}

/** The newest rows of all wallets, which Home keeps current. */
export function useRecentTransactions() {
  return useHomeSection('recentTransactions');
}

/** The whole history of the account, a wallet or a card is persisted. Searches are not. */
function useTransactionPages(filters: TransactionFilters) {
  const api = useApi();
  const isFocused = useIsFocused();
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
    // A list that is out of sight is refetched when its screen returns.
    subscribed: isFocused,
    meta: isSearch ? undefined : PERSISTED,
  });
}

export type TransactionsQuery = ReturnType<typeof useTransactions>;

/** Until the server responds, Home's rows stand in for a list that is missing or older. */
export function useTransactions(filters: TransactionFilters = {}) {
  const queryClient = useQueryClient();
  const pagesQuery = useTransactionPages(filters);
  const { data: recent, dataUpdatedAt } = useRecentTransactions();
  const lacksResponse =
    !pagesQuery.data || pagesQuery.isRefetching || pagesQuery.isRefetchError;
  if (!recent || !lacksResponse || pagesQuery.dataUpdatedAt >= dataUpdatedAt) {
    return { ...pagesQuery, isPartial: false };
  }

  // A search with no response also covers the cached pages of the list that it narrows.
  const { walletId, cardId } = filters;
  const cachedList = pagesQuery.data
    ? pagesQuery
    : queryClient.getQueryState<TransactionPages>(
        queryKeys.transactions({ walletId, cardId })
      );
  const listedRows = listPageResults(cachedList?.data);
  const isMatch = createRowMatcher(filters, listedRows);
  const olderRows = listRowsBefore(recent, listedRows).filter(isMatch);
  const results = [...recent.results.filter(isMatch), ...olderRows];
  const isUnknown = results.length === 0 && recent.hasOlderRows;
  return {
    ...pagesQuery,
    data: isUnknown
      ? undefined
      : { pages: [{ results, nextCursor: null }], pageParams: [undefined] },
    dataUpdatedAt:
      cachedList && olderRows.length > 0
        ? cachedList.dataUpdatedAt
        : dataUpdatedAt,
    hasNextPage: false,
    isRefetchError: pagesQuery.isError && !isUnknown,
    /** Whether the request failed and the server can have more rows. */
    isPartial: pagesQuery.isError && recent.hasOlderRows && !isUnknown,
  };
}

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

/** Drops the history's later pages on unmount, because a refetch requests every cached page. */
export function useTrimHistoryOnUnmount(cardId: string | undefined): void {
  const queryClient = useQueryClient();
  useEffect(() => {
    const queryKey = queryKeys.transactions({ cardId });
    return () => {
      const query = queryClient
        .getQueryCache()
        .find<TransactionPages>({ queryKey });
      // `setQueryData` would also mark an invalidated list as fresh.
      if (query?.state.data) {
        query.setState({ data: keepFirstPage(query.state.data) });
      }
    };
  }, [cardId, queryClient]);
}
