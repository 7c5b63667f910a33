import { HOME_CURRENCY } from '../../../utils/currencies';
import { useCurrentTrip } from './useTrips';

/** Returns the foreign currency of the trip under way, or undefined if there is none. */
export function useTripCurrency(): string | undefined {
  const trip = useCurrentTrip().data;
  if (trip?.state !== 'active') {
    return undefined;
  }
  // On a trip to several countries, the allowance is in the latest purchase's currency.
  const currency =
    trip.dailyAllowance?.localCurrency ?? trip.destinations[0]?.currency;
  return currency && currency !== HOME_CURRENCY ? currency : undefined;
}
