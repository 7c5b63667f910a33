import { useMutation } from '@tanstack/react-query';
import { readData, useApi } from '../../../api';
import type { Schemas } from '../../../api';

export function useRequestPasswordReset() {
  const api = useApi();
  return useMutation({
    mutationFn: (body: Schemas['RequestPasswordResetRequest']) =>
      readData(api.POST('/auth/password-reset', { body })),
  });
}
