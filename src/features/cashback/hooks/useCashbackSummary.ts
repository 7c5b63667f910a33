import { useQuery } from '@tanstack/react-query';
import { PERSISTED, queryKeys, unwrapResponse, useApi } from '../../../api';
import type { Schemas } from '../../../api';

export type CashbackSummary = Omit<
  Schemas['CashbackPage'],
  'nextCursor' | 'results'
>;

/** The user's cash back totals, with the rate and the eligible categories. */
export function useCashbackSummary() {
  const api = useApi();
  return useQuery<CashbackSummary>({
    queryKey: queryKeys.cashbackSummary,
    queryFn: () =>
      unwrapResponse(api.GET('/cashback', { params: { query: { limit: 1 } } })),
    meta: PERSISTED,
  });
}
