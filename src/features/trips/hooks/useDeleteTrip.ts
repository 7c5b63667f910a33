import { useMutation, useQueryClient } from '@tanstack/react-query';
import { readData, useApi } from '../../../api';

export function useDeleteTrip() {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (id: string) =>
      readData(api.DELETE('/trips/{id}', { params: { path: { id } } })),
    onSuccess() {
      queryClient.invalidateQueries();
    },
  });
}
