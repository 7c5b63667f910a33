import { fireEvent, screen } from '@testing-library/react-native';
import type { AppServices } from '../../src/services';
import { createInMemoryApi } from '../in-memory-api/createInMemoryApi';
import { HttpError, defineRoute } from '../in-memory-api/defineRoute';
import { VALID_CODE } from '../in-memory-api/routes/signIn';
import {
  openTab,
  pressButton,
  typeText,
  waitUntilSettled,
} from './interactions';

export const PASSWORD = 'a long test password';

export const REVOKED_KEY_ROUTE = defineRoute(
  'post',
  '/auth/biometric/challenge',
  () => {
    throw new HttpError(
      403,
      'biometric_sign_in_unavailable',
      'Use your password.'
    );
  }
);

/** Submits the Sign in form, starting from Welcome. */
export async function submitCredentials(email: string): Promise<void> {
  await pressButton('Sign in');
  await typeText('Email', email);
  await typeText('Password', PASSWORD);
  await pressButton('Sign in');
}

export async function signInWithCode(email: string): Promise<void> {
  await submitCredentials(email);
  await typeText('6-digit code', VALID_CODE);
}

export async function signOut(): Promise<void> {
  await openTab('Profile');
  await pressButton('Sign out');
  // The row and the confirmation sheet's button have the same name.
  fireEvent.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1)!);
  await waitUntilSettled();
}

export async function openSecurity(): Promise<void> {
  await openTab('Profile');
  await pressButton(/^Security/);
}

/** Turns Face ID on, and stays on the Security screen. */
export async function enableBiometrics(): Promise<void> {
  await openSecurity();
  await pressButton(/^Use Face ID/, 'switch');
  await typeText('Your password', PASSWORD);
  await pressButton('Continue');
}

/** Stores a key and its enrolment, as if biometrics had been turned on in an earlier run. */
export async function storeEnrolment(
  {
    biometricSigner,
    tokenStore,
  }: Pick<AppServices, 'biometricSigner' | 'tokenStore'>,
  overrides: { isAppLockOn?: boolean; keyVersion?: number } = {}
): Promise<void> {
  await biometricSigner.createKey();
  const enrolment = {
    userId: createInMemoryApi().state.user.id,
    isAppLockOn: false,
    keyVersion: biometricSigner.keyVersion,
    ...overrides,
  };
  await tokenStore.setItem('biometricEnrolment', JSON.stringify(enrolment));
}
