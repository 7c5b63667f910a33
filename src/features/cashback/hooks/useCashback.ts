import { useInfiniteQuery } from '@tanstack/react-query';
import {
  CURSOR_PAGINATION,
  PERSISTED,
  queryKeys,
  unwrapResponse,
  useApi,
  useHomeSection,
} from '../../../api';
import type { Schemas } from '../../../api';

export type CashbackSummary = Schemas['CashbackSummary'];

/** The user's cash back totals, with the rate and the eligible categories. */
export function useCashbackSummary() {
  return useHomeSection('cashbackSummary');
}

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
