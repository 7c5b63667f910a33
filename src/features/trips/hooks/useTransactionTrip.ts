import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import {
  PERSISTED,
  invalidateResources,
  queryKeys,
  unwrapResponse,
  useApi,
} from '../../../api';

export function useTransactionTrip(transactionId: string) {
  const api = useApi();
  const params = { path: { id: transactionId } };
  return useQuery({
    queryKey: queryKeys.transactionTrip(transactionId),
    queryFn: () =>
      unwrapResponse(api.GET('/transactions/{id}/trip', { params })),
    meta: PERSISTED,
  });
}

/** Moves the purchase into a trip, or out of every trip if `tripId` is null. */
export function useAssignTrip(transactionId: string) {
  const api = useApi();
  const queryClient = useQueryClient();
  const params = { path: { id: transactionId } };
  return useMutation({
    mutationFn: (tripId: string | null) =>
      unwrapResponse(
        api.PUT('/transactions/{id}/trip', { params, body: { tripId } })
      ),
    onSuccess(membership) {
      queryClient.setQueryData(
        queryKeys.transactionTrip(transactionId),
        membership
      );
      invalidateResources(queryClient, ['trips']);
    },
  });
}
