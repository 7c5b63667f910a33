import { useQueryClient } from '@tanstack/react-query';
import { listPageResults, queryKeys } from '../../../api';
import { filterStoredRows } from '../storedRows';
import type { TransactionFilters } from '../transactionFilters';
import { useRecentTransactions } from './useRecentTransactions';
import { useTransactionPages } from './useTransactionPages';
import type { TransactionPages } from './useTransactionPages';

/**
 * The server's list for `filters`. If it is missing or older than Home, stored rows replace it until
 * its request succeeds. `isPartial` means that the request failed and the server can have more rows.
 */
export function useTransactions(filters: TransactionFilters) {
  const queryClient = useQueryClient();
  const pagesQuery = useTransactionPages(filters);
  const { data: recent, dataUpdatedAt: recentUpdatedAt } =
    useRecentTransactions();

  const lacksResponse =
    !pagesQuery.data || pagesQuery.isRefetching || pagesQuery.isRefetchError;
  const isOlderThanHome = pagesQuery.dataUpdatedAt < recentUpdatedAt;
  if (!recent || !lacksResponse || !isOlderThanHome) {
    return { ...pagesQuery, isPartial: false };
  }

  // A search with no pages of its own reads those of the list that it narrows.
  const { walletId, cardId } = filters;
  const cachedList = pagesQuery.data
    ? pagesQuery
    : queryClient.getQueryState<TransactionPages>(
        queryKeys.transactions({ walletId, cardId })
      );
  const { recentRows, olderRows } = filterStoredRows(
    recent,
    listPageResults(cachedList?.data),
    filters
  );
  const results = [...recentRows, ...olderRows];
  const storedQuery = {
    ...pagesQuery,
    dataUpdatedAt:
      cachedList && olderRows.length > 0
        ? cachedList.dataUpdatedAt
        : recentUpdatedAt,
    hasNextPage: false,
  };

  // No stored row matches, which does not prove that the server has none.
  if (results.length === 0 && recent.hasOlderRows) {
    return {
      ...storedQuery,
      data: undefined,
      isRefetchError: false,
      isPartial: false,
    };
  }
  return {
    ...storedQuery,
    data: { pages: [{ results, nextCursor: null }], pageParams: [undefined] },
    isRefetchError: pagesQuery.isError,
    isPartial: pagesQuery.isError && recent.hasOlderRows,
  };
}
