import { useMutation, useQueryClient } from '@tanstack/react-query';
import { queryKeys, unwrapResponse, useApi } from '../../../api';
import type { Schemas } from '../../../api';

export function useSubmitIdentityDocument() {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body: Schemas['SubmitIdentityDocumentRequest']) =>
      unwrapResponse(api.POST('/me/identity-document', { body })),
    onSuccess: (user) => queryClient.setQueryData(queryKeys.currentUser, user),
    // The request may have succeeded with its response lost, so `signUpStep` is refetched.
    onError() {
      queryClient.invalidateQueries({ queryKey: queryKeys.currentUser });
    },
  });
}
