import { useMutation, useQueryClient } from '@tanstack/react-query';
import {
  invalidateResources,
  queryKeys,
  unwrapResponse,
  useApi,
} from '../../../api';
import type { Schemas } from '../../../api';

export function useSignUp() {
  const api = useApi();
  return useMutation({
    mutationFn: (body: Schemas['SignUpRequest']) =>
      unwrapResponse(api.POST('/auth/signup', { body })),
  });
}

export function useSavePersonalDetails() {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body: Schemas['SavePersonalDetailsRequest']) =>
      unwrapResponse(api.PUT('/me/personal-details', { body })),
    onSuccess: (user) => queryClient.setQueryData(queryKeys.currentUser, user),
  });
}

export function useSubmitIdentityDocument() {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body: Schemas['SubmitIdentityDocumentRequest']) =>
      unwrapResponse(api.POST('/me/identity-document', { body })),
    onSuccess: (user) => queryClient.setQueryData(queryKeys.currentUser, user),
    // The request may have succeeded with its response lost, so `signUpStep` is refetched.
    onError() {
      invalidateResources(queryClient, ['account']);
    },
  });
}
