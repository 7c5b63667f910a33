import { useMutation } from '@tanstack/react-query';
import { unwrapResponse, useApi } from '../../../api';

export function useResendCode() {
  const api = useApi();
  return useMutation({
    mutationFn: (codeId: string) =>
      unwrapResponse(api.POST('/auth/otp/resend', { body: { codeId } })),
  });
}
