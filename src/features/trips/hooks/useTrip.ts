import { useQuery, useQueryClient } from '@tanstack/react-query';
import { PERSISTED, queryKeys, unwrapResponse, useApi } from '../../../api';
import type { TripDetail } from '../types';

export function useTrip(id: string) {
  const api = useApi();
  const currentTripState = useQueryClient().getQueryState<TripDetail | null>(
    queryKeys.currentTrip
  );
  const currentTrip =
    currentTripState?.data?.id === id ? currentTripState.data : undefined;
  const currentTripUpdatedAt = currentTripState?.dataUpdatedAt ?? 0;
  const query = useQuery({
    queryKey: queryKeys.trip(id),
    queryFn: () =>
      unwrapResponse(api.GET('/trips/{id}', { params: { path: { id } } })),
    // Home has already stored the current trip, so it opens offline too.
    initialData: currentTrip,
    initialDataUpdatedAt: currentTripUpdatedAt,
    // `initialData` would pass for fresh although Home's copy is awaiting its own refetch.
    refetchOnMount: currentTripState?.isInvalidated ? 'always' : true,
    meta: PERSISTED,
  });
  // Home is refetched while this query is inactive, so offline the two would show different totals.
  const isOutdated = currentTripUpdatedAt > query.dataUpdatedAt;
  return currentTrip && isOutdated ? { ...query, data: currentTrip } : query;
}

export function useTripChecklist(id: string) {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.tripChecklist(id),
    queryFn: () =>
      unwrapResponse(
        api.GET('/trips/{id}/checklist', { params: { path: { id } } })
      ),
    meta: PERSISTED,
  });
}

export function useTripWrapUp(id: string) {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.tripWrapUp(id),
    queryFn: () =>
      unwrapResponse(
        api.GET('/trips/{id}/wrap-up', { params: { path: { id } } })
      ),
    meta: PERSISTED,
  });
}

export function useTripGroups(id: string) {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.tripGroups(id),
    queryFn: () =>
      unwrapResponse(
        api.GET('/trips/{id}/groups', { params: { path: { id } } })
      ),
    meta: PERSISTED,
  });
}
