import { useMutation, useQueryClient } from '@tanstack/react-query';
import { queryKeys, unwrapResponse, useApi } from '../../../api';
import type { Schemas } from '../../../api';

export function useConfirmContact(contactKind: 'email' | 'mobile') {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body: Schemas['SubmitCodeRequest']) =>
      unwrapResponse(api.POST(`/me/${contactKind}/confirm`, { body })),
    onSuccess(user) {
      queryClient.setQueryData(queryKeys.currentUser, user);
      // Confirming a mobile number also links the share requests that were sent to it.
      queryClient.invalidateQueries();
    },
  });
}
