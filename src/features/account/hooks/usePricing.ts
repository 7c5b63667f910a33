import { useQuery } from '@tanstack/react-query';
import {
  PERSISTED,
  STALE_TIMES_MS,
  queryKeys,
  unwrapResponse,
  useApi,
} from '../../../api';

export function usePricing() {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.pricing,
    queryFn: () => unwrapResponse(api.GET('/pricing')),
    staleTime: STALE_TIMES_MS.hour,
    meta: PERSISTED,
  });
}
