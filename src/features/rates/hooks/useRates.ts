import { useQuery } from '@tanstack/react-query';
import {
  PERSISTED,
  STALE_TIMES_MS,
  queryKeys,
  unwrapResponse,
  useApi,
} from '../../../api';

/** The latest rate of every spendable currency except AUD. */
export function useRates(staleTime = STALE_TIMES_MS.short) {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.rates,
    queryFn: () => unwrapResponse(api.GET('/rates')),
    staleTime,
    meta: PERSISTED,
  });
}
