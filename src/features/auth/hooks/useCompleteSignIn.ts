import { useAuthentication } from '../../../api';
import type { Schemas } from '../../../api';
import { useServices } from '../../../services';
import { useEnrolmentStore } from '../../device-auth';
import { saveDeviceCredential } from '../deviceCredentials';

/** Returns a function that updates the keychain after a sign-in, and starts the session. */
export function useCompleteSignIn(): (
  login: Schemas['Login']
) => Promise<void> {
  const services = useServices();
  const { startSession } = useAuthentication();
  const { readEnrolment, deleteEnrolment } = useEnrolmentStore();

  return async ({ user, deviceSecret, ...tokens }) => {
    const isNewDevice = deviceSecret !== null;
    if (isNewDevice) {
      await saveDeviceCredential(services, {
        userId: user.id,
        email: user.email,
        deviceSecret,
      });
    }
    // The server has no biometric key for a new device, and another account's must not be used.
    if (isNewDevice || (await readEnrolment())?.userId !== user.id) {
      await deleteEnrolment();
    }
    await startSession(tokens);
  };
}
