// The attempt only saves retyping, so a keychain failure is logged and sign-up continues.
import type { Schemas } from '../../api';
import { logError } from '../../services';
import type { AppServices } from '../../services';

const STORAGE_KEY = 'signUpAttempt';

/** A sign-up that waits for its code. It has no password: the server keeps the hash. */
interface SignUpAttempt {
  email: string;
  mobile: string;
  oneTimeCode: Schemas['OneTimeCode'];
  startedAtMs: number;
}

export async function saveSignUpAttempt(
  { tokenStore, errorReporter }: AppServices,
  attempt: SignUpAttempt
): Promise<void> {
  await tokenStore
    .setItem(STORAGE_KEY, JSON.stringify(attempt))
    .catch((error) => logError(errorReporter, 'storeSignUpAttempt', error));
}

export async function readSignUpAttempt({
  tokenStore,
  errorReporter,
}: AppServices): Promise<SignUpAttempt | null> {
  try {
    return JSON.parse((await tokenStore.getItem(STORAGE_KEY)) ?? 'null');
  } catch (error) {
    logError(errorReporter, 'storeSignUpAttempt', error);
    return null;
  }
}

export async function deleteSignUpAttempt({
  tokenStore,
  errorReporter,
}: AppServices): Promise<void> {
  await tokenStore
    .removeItem(STORAGE_KEY)
    .catch((error) => logError(errorReporter, 'storeSignUpAttempt', error));
}
