import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery, useQueryClient } from '@tanstack/react-query';
import type { InfiniteData } from '@tanstack/react-query';
import { useEffect } from 'react';
import {
  CURSOR_PAGINATION,
  PERSISTED,
  keepFirstPage,
  queryKeys,
  unwrapResponse,
  useApi,
} from '../../../api';
import { getTimeZoneName } from '../../../utils/dates';
import { getDateBounds, hasActiveFilter } from '../transactionFilters';
import type { TransactionFilters } from '../transactionFilters';
import type { TransactionPage } from '../types';

export type TransactionPages = InfiniteData<TransactionPage>;

/** The whole history of the account, a wallet or a card is persisted. Searches are not. */
export function useTransactionPages(filters: TransactionFilters) {
  const api = useApi();
  const isFocused = useIsFocused();
  const { walletId, cardId, dateRange, ...searchFilters } = filters;
  const isSearch = hasActiveFilter({ dateRange, ...searchFilters });

  return useInfiniteQuery({
    ...CURSOR_PAGINATION,
    queryKey: queryKeys.transactions(filters),
    queryFn: ({ pageParam: cursor }) => {
      const bounds = dateRange && getDateBounds(dateRange);
      const query = {
        walletId,
        cardId,
        ...searchFilters,
        ...bounds,
        timeZone: getTimeZoneName(),
        cursor,
      };
      return unwrapResponse(api.GET('/transactions', { params: { query } }));
    },
    // The list of an unfocused screen is not refetched until that screen regains focus.
    subscribed: isFocused,
    meta: isSearch ? undefined : PERSISTED,
  });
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
