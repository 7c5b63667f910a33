import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { queryKeys, useSession } from '../../../api';
import { useTripCurrency } from '../../trips';
import { chooseForeignCurrency, useWallets } from '../../wallets';

const STORAGE_KEY = 'priceCurrency';

/** Returns the currency that the user last chose, else their trip's, else their largest wallet's. */
export function usePriceCurrency(): string {
  const { storage } = useSession();
  const wallets = useWallets().data;
  const tripCurrency = useTripCurrency();
  const storedCurrency = useQuery({
    queryKey: queryKeys.priceCurrency,
    queryFn: () => storage.getItem(STORAGE_KEY),
    staleTime: 'static',
  }).data;
  return storedCurrency ?? tripCurrency ?? chooseForeignCurrency(wallets);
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
