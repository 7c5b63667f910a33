import { useQuery } from '@tanstack/react-query';
import { PERSISTED, queryKeys, unwrapResponse, useApi } from '../../../api';

export function useWallets() {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.wallets,
    queryFn: () => unwrapResponse(api.GET('/wallets')),
    meta: PERSISTED,
  });
}

export function useTotalBalance() {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.totalBalance,
    queryFn: () => unwrapResponse(api.GET('/wallets/total')),
    meta: PERSISTED,
  });
}
