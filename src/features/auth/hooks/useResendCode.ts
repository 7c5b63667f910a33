import { useMutation } from '@tanstack/react-query';
import { readData, useApi } from '../../../api';

export function useResendCode() {
  const api = useApi();
  return useMutation({
    mutationFn: (codeId: string) =>
      readData(api.POST('/auth/otp/resend', { body: { codeId } })),
  });
}
