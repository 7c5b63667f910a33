import { fireEvent, screen } from '@testing-library/react-native';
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
