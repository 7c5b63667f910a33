import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import {
  PERSISTED,
  invalidateResources,
  queryKeys,
  unwrapResponse,
  useApi,
} from '../../../api';

export function useCardProgram() {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.cardProgram,
    queryFn: () => unwrapResponse(api.GET('/card-program')),
    meta: PERSISTED,
  });
}

export function useChooseYouthCard() {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => unwrapResponse(api.POST('/card-program/youth')),
    onSuccess(status) {
      queryClient.setQueryData(queryKeys.cardProgram, status);
      invalidateResources(queryClient, ['card_program']);
    },
  });
}
