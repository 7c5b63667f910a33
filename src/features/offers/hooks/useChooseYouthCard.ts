import { useMutation, useQueryClient } from '@tanstack/react-query';
import { queryKeys, unwrapResponse, useApi } from '../../../api';

export function useChooseYouthCard() {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => unwrapResponse(api.POST('/card-program/youth')),
    onSuccess(status) {
      queryClient.setQueryData(queryKeys.cardProgram, status);
      queryClient.invalidateQueries({ queryKey: queryKeys.currentUser });
    },
  });
}
