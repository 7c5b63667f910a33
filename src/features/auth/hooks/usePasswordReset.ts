import { useMutation } from '@tanstack/react-query';
import { unwrapResponse, useApi } from '../../../api';
import type { Schemas } from '../../../api';

export function useRequestPasswordReset() {
  const api = useApi();
  return useMutation({
    mutationFn: (body: Schemas['RequestPasswordResetRequest']) =>
      unwrapResponse(api.POST('/auth/password-reset', { body })),
  });
}

export function useResetPassword() {
  const api = useApi();
  return useMutation({
    mutationFn: (body: Schemas['ResetPasswordRequest']) =>
      unwrapResponse(api.POST('/auth/password-reset/confirm', { body })),
  });
}
