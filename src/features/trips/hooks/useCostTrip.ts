import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import {
  PERSISTED,
  invalidateResources,
  queryKeys,
  unwrapResponse,
  useApi,
} from '../../../api';

/** The trip of the user's part in the expense or split `recordId`. */
export function useCostTrip(recordId: string) {
  const api = useApi();
  const params = { path: { id: recordId } };
  return useQuery({
    queryKey: queryKeys.costTrip(recordId),
    queryFn: () => unwrapResponse(api.GET('/costs/{id}/trip', { params })),
    meta: PERSISTED,
  });
}

/** Moves the user's part into a trip, or out of every trip if `tripId` is null. */
export function useAssignCostTrip(recordId: string) {
  const api = useApi();
  const queryClient = useQueryClient();
  const params = { path: { id: recordId } };
  return useMutation({
    mutationFn: (tripId: string | null) =>
      unwrapResponse(api.PUT('/costs/{id}/trip', { params, body: { tripId } })),
    onSuccess(membership) {
      queryClient.setQueryData(queryKeys.costTrip(recordId), membership);
      invalidateResources(queryClient, ['trips']);
    },
  });
}
