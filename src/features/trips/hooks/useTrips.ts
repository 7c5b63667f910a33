import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import {
  CURSOR_PAGINATION,
  PERSISTED,
  queryKeys,
  unwrapResponse,
  useApi,
} from '../../../api';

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
    queryKey: queryKeys.currentTrip,
    queryFn: async () => (await unwrapResponse(api.GET('/trips/current'))).trip,
    meta: PERSISTED,
  });
}
