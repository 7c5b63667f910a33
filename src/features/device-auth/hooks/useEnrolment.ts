import { useQuery, useQueryClient } from '@tanstack/react-query';
import { queryKeys } from '../../../api';
import { useServices } from '../../../services';

const STORAGE_KEY = 'biometricEnrolment';

/**
 * The owner and settings of the phone's one biometric key. It outlives sign-out, and is deleted
 * when another account signs in, so a key found during a session is that user's.
 */
interface Enrolment {
  userId: string;
  isAppLockOn: boolean;
  /** The app lock outlives the key, and then takes the password. */
  isKeyDeleted?: boolean;
  /** Set with `isKeyDeleted`, until the user has chosen whether to replace the key. */
  isKeyInvalidated?: boolean;
  /** The signer's `keyVersion` when the key was created. Version 0.1.0 of the app stored none. */
  keyVersion?: number;
}

/** An `outdated` key still signs, but a newly enrolled face could use it. */
type KeyStatus = 'absent' | 'usable' | 'outdated' | 'invalidated';

function getKeyStatus(
  enrolment: Enrolment | null,
  currentKeyVersion: number
): KeyStatus {
  if (enrolment?.isKeyInvalidated) {
    return 'invalidated';
  }
  if (enrolment === null || enrolment.isKeyDeleted) {
    return 'absent';
  }
  return (enrolment.keyVersion ?? 1) < currentKeyVersion
    ? 'outdated'
    : 'usable';
}

export function useEnrolmentStore() {
  const { biometricSigner, tokenStore } = useServices();
  const queryClient = useQueryClient();

  async function readEnrolment(): Promise<Enrolment | null> {
    return JSON.parse((await tokenStore.getItem(STORAGE_KEY)) ?? 'null');
  }

  async function saveEnrolment(enrolment: Enrolment): Promise<void> {
    await tokenStore.setItem(STORAGE_KEY, JSON.stringify(enrolment));
    queryClient.setQueryData(queryKeys.biometricEnrolment, enrolment);
  }

  async function readKeyStatus(): Promise<KeyStatus> {
    return getKeyStatus(await readEnrolment(), biometricSigner.keyVersion);
  }

  /** Keeps the app lock setting. */
  async function removeKey({ isKeyInvalidated = false } = {}): Promise<void> {
    await biometricSigner.deleteKey();
    const enrolment = await readEnrolment();
    if (enrolment !== null) {
      await saveEnrolment({
        ...enrolment,
        isKeyDeleted: true,
        isKeyInvalidated,
      });
    }
  }

  /** Deletes the key too. */
  async function deleteEnrolment(): Promise<void> {
    await biometricSigner.deleteKey();
    await tokenStore.removeItem(STORAGE_KEY);
    queryClient.setQueryData(queryKeys.biometricEnrolment, null);
  }

  return {
    readEnrolment,
    readKeyStatus,
    saveEnrolment,
    deleteKey: () => removeKey(),
    invalidateKey: () => removeKey({ isKeyInvalidated: true }),
    deleteEnrolment,
  };
}

export function useEnrolment() {
  const { readEnrolment } = useEnrolmentStore();
  return useQuery({
    queryKey: queryKeys.biometricEnrolment,
    queryFn: readEnrolment,
    staleTime: Infinity,
  });
}

/** Returns undefined until the enrolment has been read, and if it is unreadable. */
export function useKeyStatus(): KeyStatus | undefined {
  const { biometricSigner } = useServices();
  const { data: enrolment } = useEnrolment();
  return enrolment === undefined
    ? undefined
    : getKeyStatus(enrolment, biometricSigner.keyVersion);
}
