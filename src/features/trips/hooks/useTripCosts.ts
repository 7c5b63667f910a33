import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import {
  CURSOR_PAGINATION,
  PERSISTED,
  invalidateResources,
  queryKeys,
  unwrapResponse,
  useApi,
} from '../../../api';
import type { Schemas } from '../../../api';
import type { Cost } from '../types';

export function useTripCosts(id: string) {
  const api = useApi();
  return useInfiniteQuery({
    ...CURSOR_PAGINATION,
    queryKey: queryKeys.tripCosts(id),
    queryFn: ({ pageParam: cursor }) =>
      unwrapResponse(
        api.GET('/trips/{id}/costs', {
          params: { path: { id }, query: { cursor } },
        })
      ),
    meta: PERSISTED,
  });
}

export function useSuggestedBookings(id: string) {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.tripBookings(id),
    queryFn: () =>
      unwrapResponse(
        api.GET('/trips/{id}/bookings', { params: { path: { id } } })
      ),
    meta: PERSISTED,
  });
}

/** Adds the suggested booking `costId` to the trip, or dismisses it. */
export function useResolveBooking(tripId: string, costId: string) {
  const api = useApi();
  const queryClient = useQueryClient();

  async function resolveBooking(decision: 'add' | 'dismiss'): Promise<void> {
    if (decision === 'add') {
      const params = { path: { id: costId } };
      await unwrapResponse(
        api.PUT('/costs/{id}/trip', { params, body: { tripId } })
      );
    } else {
      const params = { path: { id: tripId } };
      await unwrapResponse(
        api.POST('/trips/{id}/bookings/dismiss', { params, body: { costId } })
      );
    }
  }

  return useMutation({
    mutationFn: resolveBooking,
    onSuccess() {
      queryClient.setQueryData<Cost[]>(
        queryKeys.tripBookings(tripId),
        (bookings) => bookings?.filter(({ id }) => id !== costId)
      );
      invalidateResources(queryClient, ['trips']);
    },
  });
}

export function useCountCash(id: string) {
  const api = useApi();
  const queryClient = useQueryClient();
  const params = { path: { id } };
  return useMutation({
    mutationFn: (body: Schemas['CountCashRequest']) =>
      unwrapResponse(api.POST('/trips/{id}/cash-counts', { params, body })),
    onSuccess(trip) {
      queryClient.setQueryData(queryKeys.trip(id), trip);
      invalidateResources(queryClient, ['trips']);
    },
  });
}
