import type { TokenStore } from '../../services';

const STORAGE_KEY = 'deviceCredentials';

/** Proves that one account has entered a code on this phone. It outlives sign-out. */
interface DeviceCredential {
  userId: string;
  /** Finds the credential at sign-in, before the user's id is known. */
  email: string;
  deviceSecret: string;
}

export async function listDeviceCredentials(
  tokenStore: TokenStore
): Promise<DeviceCredential[]> {
  // With an unreadable item, the phone signs in as a new device and then replaces the item.
  const storedText = await tokenStore.getItem(STORAGE_KEY).catch(() => null);
  return JSON.parse(storedText ?? '[]');
}

/** Replaces any credential that has the same `userId` or `email`. */
export async function saveDeviceCredential(
  tokenStore: TokenStore,
  credential: DeviceCredential
): Promise<void> {
  const otherCredentials = (await listDeviceCredentials(tokenStore)).filter(
    ({ userId, email }) =>
      userId !== credential.userId && email !== credential.email
  );
  await tokenStore.setItem(
    STORAGE_KEY,
    JSON.stringify([...otherCredentials, credential])
  );
}

export async function deleteDeviceCredential(
  tokenStore: TokenStore,
  userId: string
): Promise<void> {
  const otherCredentials = (await listDeviceCredentials(tokenStore)).filter(
    (credential) => credential.userId !== userId
  );
  await tokenStore.setItem(STORAGE_KEY, JSON.stringify(otherCredentials));
}

export async function updateDeviceCredentialEmail(
  tokenStore: TokenStore,
  userId: string,
  email: string
): Promise<void> {
  const credential = (await listDeviceCredentials(tokenStore)).find(
    (candidate) => candidate.userId === userId
  );
  if (credential !== undefined && credential.email !== email) {
    await saveDeviceCredential(tokenStore, { ...credential, email });
  }
}
