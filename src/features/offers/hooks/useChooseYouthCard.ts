import { useMutation, useQueryClient } from '@tanstack/react-query';
import { queryKeys, readData, useApi } from '../../../api';

export function useChooseYouthCard() {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => readData(api.POST('/card-program/youth')),
    onSuccess(status) {
      queryClient.setQueryData(queryKeys.cardProgram, status);
      queryClient.invalidateQueries({ queryKey: queryKeys.currentUser });
    },
  });
}
