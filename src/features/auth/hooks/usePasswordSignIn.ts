import { useMutation } from '@tanstack/react-query';
import { unwrapResponse, useApi } from '../../../api';
import type { Schemas } from '../../../api';
import { logError, useServices } from '../../../services';
import { useEnrolmentStore } from '../../device-auth';
import { listDeviceCredentials } from '../deviceCredentials';
import { useCompleteSignIn } from './useCompleteSignIn';
import { useSignInChallenge } from './useSignInChallenge';

type Credentials = Pick<Schemas['SignInRequest'], 'email' | 'password'>;

/** Signs in on a known device and resolves to null. A new device gets the code that was sent. */
export function usePasswordSignIn() {
  const api = useApi();
  const services = useServices();
  const { readEnrolment } = useEnrolmentStore();
  const requestChallenge = useSignInChallenge();
  const completeSignIn = useCompleteSignIn();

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
      if (deviceSecret !== undefined && (await readEnrolment()) !== null) {
        // Detects a key that was revoked by a password change on another device.
        await requestChallenge({ hardwareId, deviceSecret }).catch((error) =>
          logError(services.errorReporter, 'checkBiometricKey', error)
        );
      }
      await completeSignIn(response);
      return null;
    },
  });
}
