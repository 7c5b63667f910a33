import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { queryKeys, useSession } from '../../../api';
import { HOME_CURRENCY } from '../../../utils/currencies';
import { useCurrentTrip, useNextTrip, useTripCurrency } from '../../trips';
import { chooseForeignCurrency, useWallets } from '../../wallets';

const CURRENCY_STORAGE_KEY = 'priceCurrency';
const TRIP_STORAGE_KEY = 'priceCurrencyTrip';

interface FollowedTrip {
  currency: string;
  /** Changes with the trip, on departure and with the trip's currency. */
  key: string;
}

interface CurrencyChoice {
  currency: string | null;
  /** The `key` of the trip that was followed when the user chose `currency`. */
  tripKey: string | null;
}

/** Returns the trip under way, else the next one, if it has a foreign currency. */
function useFollowedTrip(): FollowedTrip | undefined {
  const currentTrip = useCurrentTrip().data;
  const currentCurrency = useTripCurrency();
  const nextTrip = useNextTrip().data?.trip;
  const nextCurrency = nextTrip?.destinations.find(
    ({ currency }) => currency && currency !== HOME_CURRENCY
  )?.currency;
  const trip = currentCurrency ? currentTrip : nextTrip;
  const currency = currentCurrency ?? nextCurrency;
  return trip && currency
    ? { currency, key: `${trip.id}:${trip.state}:${currency}` }
    : undefined;
}

/** Returns the trip's currency unless the user has chosen another since, else the largest wallet's. */
export function usePriceCurrency(): string {
  const { storage } = useSession();
  const wallets = useWallets().data;
  const trip = useFollowedTrip();
  const choice = useQuery({
    queryKey: queryKeys.priceCurrency,
    queryFn: async (): Promise<CurrencyChoice> => ({
      currency: await storage.getItem(CURRENCY_STORAGE_KEY),
      tripKey: await storage.getItem(TRIP_STORAGE_KEY),
    }),
    staleTime: 'static',
  }).data;
  if (trip && trip.key !== choice?.tripKey) {
    return trip.currency;
  }
  return choice?.currency ?? chooseForeignCurrency(wallets);
}

export function useSetPriceCurrency() {
  const { storage } = useSession();
  const queryClient = useQueryClient();
  const tripKey = useFollowedTrip()?.key ?? '';
  return useMutation({
    async mutationFn(currency: string) {
      await storage.setItem(CURRENCY_STORAGE_KEY, currency);
      await storage.setItem(TRIP_STORAGE_KEY, tripKey);
    },
    onMutate: (currency) =>
      queryClient.setQueryData<CurrencyChoice>(queryKeys.priceCurrency, {
        currency,
        tripKey,
      }),
  });
}
