import { useState } from 'react';
import { logError, useServices } from '../../../services';
import { useEnableBiometrics } from './useBiometricKey';
import { useBiometry } from './useBiometry';
import { useEnrolment, useEnrolmentStore, useKeyStatus } from './useEnrolment';

export interface KeyRenewal {
  /** Whether the user can choose to replace an invalidated or outdated key. */
  isOffered: boolean;
  isSelected: boolean;
  setIsSelected: (isSelected: boolean) => void;
  /** Replaces or deletes the key, as selected. The server must have accepted `password`. */
  applySelection: (password: string) => Promise<void>;
}

/** The choice, beside a password field, to turn biometrics back on with that password. */
export function useKeyRenewal(): KeyRenewal {
  const { errorReporter } = useServices();
  const { data: enrolment } = useEnrolment();
  const { deleteKey } = useEnrolmentStore();
  const enableBiometrics = useEnableBiometrics();
  const { isUnavailable } = useBiometry();
  const keyStatus = useKeyStatus();
  const [selection, setIsSelected] = useState<boolean>();
  const isOffered =
    !isUnavailable && (keyStatus === 'invalidated' || keyStatus === 'outdated');
  // After an invalidation the new face may be a stranger's, so the user must opt in.
  const isSelected = selection ?? keyStatus === 'outdated';

  async function applySelection(password: string): Promise<void> {
    if (!isOffered || !enrolment) {
      return;
    }
    if (isSelected) {
      // The mutation reports its own error, and leaves biometrics off.
      await enableBiometrics
        .mutateAsync({ userId: enrolment.userId, password })
        .catch(() => {});
    } else {
      await deleteKey().catch((error) =>
        logError(errorReporter, 'checkBiometricKey', error)
      );
    }
  }

  return { isOffered, isSelected, setIsSelected, applySelection };
}
