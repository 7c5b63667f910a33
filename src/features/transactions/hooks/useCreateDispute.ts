import { useMutation, useQueryClient } from '@tanstack/react-query';
import { queryKeys, unwrapResponse, useApi } from '../../../api';
import type { Schemas } from '../../../api';

export function useCreateDispute(transactionId: string) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body: Schemas['CreateDisputeRequest']) =>
      unwrapResponse(
        api.POST('/transactions/{id}/dispute', {
          params: { path: { id: transactionId } },
          body,
        })
      ),
    // A request that timed out may still have opened the dispute.
    onSettled() {
      queryClient.invalidateQueries({
        queryKey: queryKeys.transaction(transactionId),
      });
      queryClient.invalidateQueries({ queryKey: queryKeys.transactions({}) });
    },
  });
}
