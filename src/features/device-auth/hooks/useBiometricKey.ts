import { useMutation } from '@tanstack/react-query';
import { unwrapResponse, useApi } from '../../../api';
import { useServices } from '../../../services';
import { useCurrentUser } from '../../account';
import { useEnrolmentStore } from './useEnrolment';

export function useEnableBiometrics() {
  const api = useApi();
  const { biometricSigner } = useServices();
  const { id: userId } = useCurrentUser();
  const { saveEnrolment, deleteEnrolment } = useEnrolmentStore();
  return useMutation({
    async mutationFn(password: string) {
      const publicKey = await biometricSigner.createKey();
      await unwrapResponse(
        api.PUT('/me/biometric-key', { body: { publicKey, password } })
      );
      await saveEnrolment({ userId, isAppLockOn: false });
    },
    // Step-up would otherwise prompt for a key that the server never accepted.
    onError: deleteEnrolment,
  });
}

export function useDisableBiometrics() {
  const api = useApi();
  const { deleteEnrolment } = useEnrolmentStore();
  return useMutation({
    mutationFn: () => unwrapResponse(api.DELETE('/me/biometric-key')),
    onSuccess: deleteEnrolment,
  });
}
