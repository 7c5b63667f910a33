import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import {
  CURSOR_PAGINATION,
  HOME_SECTION,
  PERSISTED,
  fetchHomeSection,
  invalidateResources,
  queryKeys,
  unwrapResponse,
  useApi,
  useHomeSection,
} from '../../../api';
import type { Schemas } from '../../../api';
import { HOME_CURRENCY } from '../../../utils/currencies';

/** The user's trips, latest end date first. */
export function useTrips() {
  const api = useApi();
  return useInfiniteQuery({
    ...CURSOR_PAGINATION,
    queryKey: queryKeys.trips,
    queryFn: ({ pageParam: cursor }) =>
      unwrapResponse(api.GET('/trips', { params: { query: { cursor } } })),
    meta: PERSISTED,
  });
}

/** The active trip, else one that has just ended, else null. */
export function useCurrentTrip() {
  const api = useApi();
  return useQuery({
    ...HOME_SECTION,
    queryKey: queryKeys.currentTrip,
    queryFn: async ({ client }) =>
      (await fetchHomeSection(api, client, 'currentTrip')).trip,
  });
}

export function useNextTrip() {
  return useHomeSection('nextTrip');
}

export function useActiveOrNextTrip(): Schemas['Trip'] | undefined {
  const currentTrip = useCurrentTrip().data;
  const nextTrip = useNextTrip().data?.trip ?? undefined;
  return currentTrip?.state === 'active' ? currentTrip : nextTrip;
}

/** Returns the foreign currency of the trip under way, or undefined if there is none. */
export function useTripCurrency(): string | undefined {
  const trip = useCurrentTrip().data;
  if (trip?.state !== 'active') {
    return undefined;
  }
  // On a trip to several countries, the pace is in the latest purchase's currency.
  const currency =
    trip.pace?.spentToday.localCurrency ?? trip.destinations[0]?.currency;
  return currency && currency !== HOME_CURRENCY ? currency : undefined;
}

export function useTripFormOptions() {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.tripFormOptions,
    queryFn: () => unwrapResponse(api.GET('/trips/options')),
    staleTime: 'static',
  });
}

/** Creates a trip, or replaces the whole trip `id`. */
export function useSaveTrip(id: string | undefined) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body: Schemas['SaveTripRequest']) =>
      id === undefined
        ? unwrapResponse(api.POST('/trips', { body }))
        : unwrapResponse(
            api.PUT('/trips/{id}', { params: { path: { id } }, body })
          ),
    onSuccess(trip) {
      queryClient.setQueryData(queryKeys.trip(trip.id), trip);
      invalidateResources(queryClient, ['trips']);
    },
  });
}

export function useDeleteTrip() {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (id: string) =>
      unwrapResponse(api.DELETE('/trips/{id}', { params: { path: { id } } })),
    onSuccess() {
      invalidateResources(queryClient, ['trips']);
    },
  });
}
