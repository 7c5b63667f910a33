import { useMutation } from '@tanstack/react-query';
import { unwrapResponse, useApi } from '../../../api';

export function useVerifyPassword() {
  const api = useApi();
  return useMutation({
    mutationFn: (password: string) =>
      unwrapResponse(api.POST('/me/password/verify', { body: { password } })),
  });
}
