import { useAuthentication } from '../../../api';
import type { Schemas } from '../../../api';
import { logError, useServices } from '../../../services';
import { useEnrolmentStore } from '../../device-auth';
import { saveDeviceCredential } from '../deviceCredentials';
import { deleteSignUpAttempt } from '../signUpAttempt';

/** Returns a function that updates the keychain after a sign-in, and starts the session. */
export function useCompleteSignIn(): (
  login: Schemas['Login']
) => Promise<void> {
  const services = useServices();
  const { startSession } = useAuthentication();
  const { readEnrolment, deleteKey, deleteEnrolment } = useEnrolmentStore();

  return async ({ user, deviceSecret, ...tokens }) => {
    const isNewDevice = deviceSecret !== null;
    if (isNewDevice) {
      await saveDeviceCredential(services, {
        userId: user.id,
        email: user.email,
        deviceSecret,
      });
    }
    // An unreadable enrolment is deleted, as another account's is.
    const enrolment = await readEnrolment().catch((error) =>
      logError(services.errorReporter, 'checkBiometricKey', error)
    );
    if (enrolment?.userId !== user.id) {
      await deleteEnrolment();
    } else if (isNewDevice) {
      // The server has no biometric key for a new device.
      await deleteKey();
    }
    await deleteSignUpAttempt(services);
    await startSession(tokens);
  };
}
