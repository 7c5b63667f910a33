import { useQuery } from '@tanstack/react-query';
import { PERSISTED, queryKeys, readData, useApi } from '../../../api';

export function usePricing() {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.pricing,
    queryFn: () => readData(api.GET('/pricing')),
    meta: PERSISTED,
  });
}
