import { useQuery } from '@tanstack/react-query';
import { PERSISTED, queryKeys, unwrapResponse, useApi } from '../../../api';

export function usePricing() {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.pricing,
    queryFn: () => unwrapResponse(api.GET('/pricing')),
    meta: PERSISTED,
  });
}
