import { useMutation } from '@tanstack/react-query';
import { unwrapResponse, useApi } from '../../../api';
import { useEnrolmentStore } from './useEnrolment';

export function useDisableBiometrics() {
  const api = useApi();
  const { deleteEnrolment } = useEnrolmentStore();
  return useMutation({
    mutationFn: () => unwrapResponse(api.DELETE('/me/biometric-key')),
    onSuccess: deleteEnrolment,
  });
}
