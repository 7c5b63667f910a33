import { useQuery } from '@tanstack/react-query';
import {
  PERSISTED,
  STALE_TIMES_MS,
  queryKeys,
  unwrapResponse,
  useApi,
} from '../../../api';
import type { CurrencyPair } from '../types';

export const HISTORY_DAY_COUNT = 30;

export function useRateHistory({ fromCurrency, toCurrency }: CurrencyPair) {
  const api = useApi();
  const query = { fromCurrency, toCurrency, days: HISTORY_DAY_COUNT };
  return useQuery({
    queryKey: queryKeys.rateHistory(query),
    queryFn: () =>
      unwrapResponse(api.GET('/rates/history', { params: { query } })),
    staleTime: STALE_TIMES_MS.short,
    meta: PERSISTED,
  });
}
