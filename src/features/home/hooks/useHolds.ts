import { useQuery } from '@tanstack/react-query';
import { PERSISTED, queryKeys, unwrapResponse, useApi } from '../../../api';

export function useHolds(walletId: string) {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.holds(walletId),
    queryFn: () =>
      unwrapResponse(api.GET('/holds', { params: { query: { walletId } } })),
    meta: PERSISTED,
  });
}
