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

  /** Deletes the key, and keeps the app lock setting. */
  async function deleteKey(): Promise<void> {
    await biometricSigner.deleteKey();
    const enrolment = await readEnrolment();
    if (enrolment !== null) {
      await saveEnrolment({ ...enrolment, isKeyDeleted: true });
    }
  }

  /** Deletes the key too. */
  async function deleteEnrolment(): Promise<void> {
    await biometricSigner.deleteKey();
    await tokenStore.removeItem(STORAGE_KEY);
    queryClient.setQueryData(queryKeys.biometricEnrolment, null);
  }

  return { readEnrolment, saveEnrolment, deleteKey, deleteEnrolment };
}

export function useEnrolment() {
  const { readEnrolment } = useEnrolmentStore();
  return useQuery({
    queryKey: queryKeys.biometricEnrolment,
    queryFn: readEnrolment,
    staleTime: Infinity,
  });
}
