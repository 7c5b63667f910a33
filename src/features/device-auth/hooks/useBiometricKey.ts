import { useMutation } from '@tanstack/react-query';
import { unwrapResponse, useApi } from '../../../api';
import { useServices } from '../../../services';
import { useEnrolmentStore } from './useEnrolment';

interface EnrolmentInput {
  userId: string;
  password: string;
}

export function useEnableBiometrics() {
  const api = useApi();
  const { biometricSigner } = useServices();
  const { readEnrolment, saveEnrolment, deleteKey } = useEnrolmentStore();
  return useMutation({
    async mutationFn({ userId, password }: EnrolmentInput) {
      const publicKey = await biometricSigner.createKey();
      await unwrapResponse(
        api.PUT('/me/biometric-key', { body: { publicKey, password } })
      );
      const isAppLockOn = (await readEnrolment())?.isAppLockOn ?? false;
      await saveEnrolment({
        userId,
        isAppLockOn,
        keyVersion: biometricSigner.keyVersion,
      });
    },
    // Step-up would otherwise prompt for a key that the server never accepted.
    onError: deleteKey,
  });
}

export function useDisableBiometrics() {
  const api = useApi();
  const { deleteKey } = useEnrolmentStore();
  return useMutation({
    mutationFn: () => unwrapResponse(api.DELETE('/me/biometric-key')),
    onSuccess: deleteKey,
  });
}
