import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { CancelledError, unwrapResponse, useApi } from '../../../api';
import { useServices } from '../../../services';
import { listDeviceCredentials } from '../deviceCredentials';
import { useCompleteSignIn } from './useCompleteSignIn';
import { useSignInChallenge } from './useSignInChallenge';

/** Signs in the owner of the biometric key. Fails with CancelledError if the prompt gives no signature. */
export function useBiometricSignIn() {
  const { t } = useTranslation('signIn');
  const api = useApi();
  const services = useServices();
  const { biometricSigner, deviceInfoReader } = services;
  const requestChallenge = useSignInChallenge();
  const completeSignIn = useCompleteSignIn();

  return useMutation({
    async mutationFn(userId: string) {
      const { id: hardwareId } = await deviceInfoReader.getIdentity();
      const deviceSecret = (await listDeviceCredentials(services)).find(
        (credential) => credential.userId === userId
      )?.deviceSecret;
      if (deviceSecret === undefined) {
        throw new Error(
          `The keychain has no deviceSecret for userId ${userId}.`
        );
      }
      const challenge = await requestChallenge({ hardwareId, deviceSecret });
      const signature = await biometricSigner.signPayload(
        challenge.payload,
        t('biometrics.prompt')
      );
      if (signature === null) {
        throw new CancelledError('signPayload returned no signature.');
      }
      const body = {
        hardwareId,
        deviceSecret,
        challengeId: challenge.id,
        signature,
      };
      await completeSignIn(
        await unwrapResponse(api.POST('/auth/biometric/signin', { body }))
      );
    },
  });
}
