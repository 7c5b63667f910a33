import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import {
  PERSISTED,
  invalidateResources,
  queryKeys,
  unwrapResponse,
  useApi,
} from '../../../api';
import { useNextTrip } from './useTrips';

const ENDPOINTS = {
  cost: { path: '/costs/{id}/trip', getQueryKey: queryKeys.costTrip },
  transaction: {
    path: '/transactions/{id}/trip',
    getQueryKey: queryKeys.transactionTrip,
  },
} as const;

/** A transaction, or the user's part in an expense or a split. */
export interface TripRecord {
  type: keyof typeof ENDPOINTS;
  id: string;
}

/** Returns the membership of a record that can move to a trip. With no trips, it makes no request. */
export function useTripMembership({ type, id }: TripRecord) {
  const api = useApi();
  const hasTrips = useNextTrip().data?.hasTrips ?? false;
  const { path, getQueryKey } = ENDPOINTS[type];
  const membership = useQuery({
    queryKey: getQueryKey(id),
    queryFn: () => unwrapResponse(api.GET(path, { params: { path: { id } } })),
    enabled: hasTrips,
    meta: PERSISTED,
  }).data;
  return hasTrips && membership?.isAssignable ? membership : undefined;
}

/** Moves the record into a trip, or out of every trip if `tripId` is null. */
export function useAssignTrip({ type, id }: TripRecord) {
  const api = useApi();
  const queryClient = useQueryClient();
  const { path, getQueryKey } = ENDPOINTS[type];
  const params = { path: { id } };
  return useMutation({
    mutationFn: (tripId: string | null) =>
      unwrapResponse(api.PUT(path, { params, body: { tripId } })),
    onSuccess(membership) {
      queryClient.setQueryData(getQueryKey(id), membership);
      invalidateResources(queryClient, ['trips']);
    },
  });
}
