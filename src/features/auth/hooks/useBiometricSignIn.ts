import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { CancelledError, unwrapResponse, useApi } from '../../../api';
import { useServices } from '../../../services';
import { useKeySigner } from '../../device-auth';
import { listDeviceCredentials } from '../deviceCredentials';
import { useCompleteSignIn } from './useCompleteSignIn';
import { useSignInChallenge } from './useSignInChallenge';

/** Signs in the owner of the biometric key. Fails with CancelledError if the prompt gives no signature. */
export function useBiometricSignIn() {
  const { t } = useTranslation('signIn');
  const api = useApi();
  const services = useServices();
  const { deviceInfoReader } = services;
  const signPayload = useKeySigner();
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
      const result = await signPayload(
        challenge.payload,
        t('biometrics.prompt')
      );
      if (result.status !== 'signed') {
        throw new CancelledError(`signPayload returned ${result.status}.`);
      }
      const body = {
        hardwareId,
        deviceSecret,
        challengeId: challenge.id,
        signature: result.signature,
      };
      await completeSignIn(
        await unwrapResponse(api.POST('/auth/biometric/signin', { body }))
      );
    },
  });
}
