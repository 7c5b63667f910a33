import { logError } from '../../services';
import type { AppServices } from '../../services';

const STORAGE_KEY = 'deviceCredentials';

/** Lets `userId` sign in on this phone with no one-time code. It is kept after sign-out. */
interface DeviceCredential {
  userId: string;
  /** The lookup key at sign-in, when `userId` is not yet known. */
  email: string;
  deviceSecret: string;
}

export async function listDeviceCredentials(
  services: AppServices
): Promise<DeviceCredential[]> {
  // With an unreadable item, the phone signs in as a new device and then replaces the item.
  const storedText = await services.tokenStore
    .getItem(STORAGE_KEY)
    .catch((error) => {
      logError(services.errorReporter, 'readDeviceCredentials', error);
      return null;
    });
  return JSON.parse(storedText ?? '[]');
}

/** Replaces any credential that has the same `userId` or `email`. */
export async function saveDeviceCredential(
  services: AppServices,
  credential: DeviceCredential
): Promise<void> {
  const otherCredentials = (await listDeviceCredentials(services)).filter(
    ({ userId, email }) =>
      userId !== credential.userId && email !== credential.email
  );
  await services.tokenStore.setItem(
    STORAGE_KEY,
    JSON.stringify([...otherCredentials, credential])
  );
}

export async function deleteDeviceCredential(
  services: AppServices,
  userId: string
): Promise<void> {
  const otherCredentials = (await listDeviceCredentials(services)).filter(
    (credential) => credential.userId !== userId
  );
  await services.tokenStore.setItem(
    STORAGE_KEY,
    JSON.stringify(otherCredentials)
  );
}

export async function updateDeviceCredentialEmail(
  services: AppServices,
  userId: string,
  email: string
): Promise<void> {
  const credential = (await listDeviceCredentials(services)).find(
    (candidate) => candidate.userId === userId
  );
  if (credential !== undefined && credential.email !== email) {
    await saveDeviceCredential(services, { ...credential, email });
  }
}
