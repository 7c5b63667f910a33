import { useQuery } from '@tanstack/react-query';
import { PERSISTED, queryKeys, readData, useApi } from '../../../api';

export function useHolds(walletId: string) {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.holds(walletId),
    queryFn: () =>
      readData(api.GET('/holds', { params: { query: { walletId } } })),
    meta: PERSISTED,
  });
}
