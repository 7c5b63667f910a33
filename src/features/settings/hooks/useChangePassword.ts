import { useMutation, useQueryClient } from '@tanstack/react-query';
import { invalidateResources, unwrapResponse, useApi } from '../../../api';
import type { Schemas } from '../../../api';

export function useChangePassword() {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body: Schemas['ChangePasswordRequest']) =>
      unwrapResponse(api.POST('/me/password', { body })),
    onSuccess() {
      invalidateResources(queryClient, ['security']);
    },
  });
}
