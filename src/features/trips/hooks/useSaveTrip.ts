import { useMutation, useQueryClient } from '@tanstack/react-query';
import { queryKeys, unwrapResponse, useApi } from '../../../api';
import type { Schemas } from '../../../api';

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
      queryClient.invalidateQueries();
    },
  });
}
