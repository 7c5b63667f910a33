import { useMutation, useQueryClient } from '@tanstack/react-query';
import { queryKeys, unwrapResponse, useApi } from '../../../api';
import type { Schemas } from '../../../api';

export function useSavePersonalDetails() {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body: Schemas['SavePersonalDetailsRequest']) =>
      unwrapResponse(api.PUT('/me/personal-details', { body })),
    onSuccess: (user) => queryClient.setQueryData(queryKeys.currentUser, user),
  });
}
