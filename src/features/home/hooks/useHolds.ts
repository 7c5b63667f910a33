import { useQuery } from '@tanstack/react-query';
import { PERSISTED, queryKeys, unwrapResponse, useApi } from '../../../api';

/** Also returns the holds of other wallets, where a purchase in `walletId` can have a second one. */
export function useHolds(walletId: string) {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.holds(walletId),
    queryFn: () => unwrapResponse(api.GET('/holds')),
    meta: PERSISTED,
  });
}
