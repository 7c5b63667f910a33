import { useQuery } from '@tanstack/react-query';
import { PERSISTED, queryKeys, readData, useApi } from '../../../api';

export function useWallets() {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.wallets,
    queryFn: () => readData(api.GET('/wallets')),
    meta: PERSISTED,
  });
}

export function useTotalBalance() {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.totalBalance,
    queryFn: () => readData(api.GET('/wallets/total')),
    meta: PERSISTED,
  });
}
