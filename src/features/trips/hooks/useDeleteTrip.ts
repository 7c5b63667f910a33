import { useMutation, useQueryClient } from '@tanstack/react-query';
import { unwrapResponse, useApi } from '../../../api';

export function useDeleteTrip() {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (id: string) =>
      unwrapResponse(api.DELETE('/trips/{id}', { params: { path: { id } } })),
    onSuccess() {
      queryClient.invalidateQueries();
    },
  });
}
