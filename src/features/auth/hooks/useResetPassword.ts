import { useMutation } from '@tanstack/react-query';
import { readData, useApi } from '../../../api';
import type { Schemas } from '../../../api';

export function useResetPassword() {
  const api = useApi();
  return useMutation({
    mutationFn: (body: Schemas['ResetPasswordRequest']) =>
      readData(api.POST('/auth/password-reset/confirm', { body })),
  });
}
