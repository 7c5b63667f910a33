import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { queryKeys, useSession } from '../../../api';
import { chooseForeignCurrency, useWallets } from '../../wallets';

const STORAGE_KEY = 'priceCurrency';

/** Returns the currency that the user last chose, or else that of their largest foreign wallet. */
export function usePriceCurrency(): string {
  const { storage } = useSession();
  const wallets = useWallets().data;
  const storedCurrency = useQuery({
    queryKey: queryKeys.priceCurrency,
    queryFn: () => storage.getItem(STORAGE_KEY),
    staleTime: 'static',
  }).data;
  return storedCurrency ?? chooseForeignCurrency(wallets);
}

export function useSetPriceCurrency() {
  const { storage } = useSession();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (currency: string) => storage.setItem(STORAGE_KEY, currency),
    onMutate: (currency) =>
      queryClient.setQueryData(queryKeys.priceCurrency, currency),
  });
}
