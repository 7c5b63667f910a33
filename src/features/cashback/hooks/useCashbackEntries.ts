import { useInfiniteQuery } from '@tanstack/react-query';
import {
  CURSOR_PAGINATION,
  PERSISTED,
  queryKeys,
  unwrapResponse,
  useApi,
} from '../../../api';

export const CASHBACK_FILTERS = ['all', 'pending', 'paid'] as const;

export type CashbackFilter = (typeof CASHBACK_FILTERS)[number];

export function useCashbackEntries(filter: CashbackFilter) {
  const api = useApi();
  const state = filter === 'all' ? undefined : filter;
  return useInfiniteQuery({
    queryKey: queryKeys.cashbackEntries(state),
    queryFn: ({ pageParam: cursor }) =>
      unwrapResponse(
        api.GET('/cashback', { params: { query: { state, cursor } } })
      ),
    ...CURSOR_PAGINATION,
    meta: PERSISTED,
  });
}
