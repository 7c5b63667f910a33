import { useMutation, useQueryClient } from '@tanstack/react-query';
import { queryKeys, unwrapResponse, useApi } from '../../../api';
import type { Schemas } from '../../../api';

export function useChangePassword() {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body: Schemas['ChangePasswordRequest']) =>
      unwrapResponse(api.POST('/me/password', { body })),
    onSuccess() {
      queryClient.invalidateQueries({ queryKey: queryKeys.devices });
    },
  });
}
