import { useMutation } from '@tanstack/react-query';
import { unwrapResponse, useApi } from '../../../api';
import type { Schemas } from '../../../api';
import { logError, useServices } from '../../../services';
import { useEnrolmentStore } from '../../device-auth';
import { listDeviceCredentials } from '../deviceCredentials';
import { useCompleteSignIn } from './useCompleteSignIn';
import { useSignInChallenge } from './useSignInChallenge';

type Credentials = Pick<Schemas['SignInRequest'], 'email' | 'password'>;

/** Resolves to null once signed in, or to the sent code's id if this device must be verified. */
export function usePasswordSignIn() {
  const api = useApi();
  const services = useServices();
  const { readEnrolment } = useEnrolmentStore();
  const requestChallenge = useSignInChallenge();
  const completeSignIn = useCompleteSignIn();

  /** Deletes the biometric key if a password change on another device has revoked it. */
  async function checkBiometricKey(
    device: Schemas['CreateSignInChallengeRequest']
  ): Promise<void> {
    if ((await readEnrolment()) !== null) {
      await requestChallenge(device);
    }
  }

  return useMutation({
    async mutationFn({ email, password }: Credentials) {
      const { id: hardwareId } = await services.deviceInfoReader.getIdentity();
      const deviceSecret = (await listDeviceCredentials(services)).find(
        (credential) => credential.email === email
      )?.deviceSecret;
      const response = await unwrapResponse(
        api.POST('/auth/signin', {
          body: { email, password, hardwareId, deviceSecret },
        })
      );
      if ('codeId' in response) {
        return response;
      }
      if (deviceSecret !== undefined) {
        await checkBiometricKey({ hardwareId, deviceSecret }).catch((error) =>
          logError(services.errorReporter, 'checkBiometricKey', error)
        );
      }
      await completeSignIn(response);
      return null;
    },
  });
}
