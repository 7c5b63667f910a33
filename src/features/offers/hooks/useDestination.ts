import { useQuery } from '@tanstack/react-query';
import {
  STALE_TIMES_MS,
  queryKeys,
  unwrapResponse,
  useApi,
  useSession,
} from '../../../api';
import { useStoredValue } from '../../../hooks';
import type { Destination, DestinationQuery, Trip } from '../types';

interface StoredChoice {
  /** The trip that the choice overrides. Another trip ends the choice. */
  tripId: string | null;
  destination: Destination;
}

export type DestinationState = ReturnType<typeof useDestination>;

function buildDestinationQuery(
  destination: Destination,
  trip: Trip | undefined
): DestinationQuery {
  if (destination.kind === 'city') {
    const { name, country } = destination.city;
    return { city: name, countries: country ?? undefined };
  }
  const countries = trip?.destinations.map(({ country }) => country).join(',');
  return destination.kind === 'trip' && countries ? { countries } : {};
}

/** The place whose offers are listed first: the user's choice, else that of `trip`. */
export function useDestination(trip: Trip | undefined) {
  const { storage } = useSession();
  const {
    value: choice,
    isLoading,
    updateValue,
  } = useStoredValue<StoredChoice | null>(storage, 'offerDestination', null);
  const tripId = trip?.id ?? null;
  const destination: Destination =
    choice?.tripId === tripId
      ? choice.destination
      : { kind: trip ? 'trip' : 'everywhere' };

  return {
    destination,
    trip,
    /** Undefined until the stored choice has been read. */
    query: isLoading ? undefined : buildDestinationQuery(destination, trip),
    chooseDestination: (newDestination: Destination) =>
      updateValue(() => ({ tripId, destination: newDestination })),
  };
}

export function useOfferCities(search: string) {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.offerCities(search),
    queryFn: () =>
      unwrapResponse(
        api.GET('/offers/cities', { params: { query: { search } } })
      ),
    staleTime: STALE_TIMES_MS.hour,
    gcTime: STALE_TIMES_MS.hour,
  });
}
