import { getButton, getField, openTab } from './app';
import { receiveCode, createUser } from './server';

const DEV_USER_PASSPORT_NUMBER = 'PA1234567';
export const NEW_PASSWORD = 'another long password';

/** Runs `requestCode`, and types the one-time code that it sends to `recipient`. */
export async function enterSentCode(page, recipient, requestCode) {
  const code = await receiveCode(recipient, requestCode);
  await getField(page, '6-digit code').fill(code);
}

/** Fills in and submits the Sign in screen. */
export async function submitCredentials(page, { email, password }) {
  await getField(page, 'Email').fill(email);
  await getField(page, 'Password').fill(password);
  await getButton(page, 'Sign in').click();
}

/** Signs in from Welcome on a device that the server does not know, with the emailed code. */
export async function signIn(page, user) {
  await getButton(page, 'Sign in').click();
  await enterSentCode(page, user.email, () => submitCredentials(page, user));
  await page.getByRole('tab', { name: 'Home' }).waitFor();
}

export async function signOut(page) {
  await openTab(page, 'Profile');
  await getButton(page, 'Sign out').click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Sign out' })
    .click();
}

/** Turns Face ID on, and stays on the Security screen. */
export async function enableBiometrics(page, { password }) {
  await openTab(page, 'Profile');
  await getButton(page, /^Security/).click();
  await page.getByRole('switch', { name: 'Use Face ID' }).click();
  await getField(page, 'Your password').fill(password);
  await getButton(page, 'Continue').click();
  await page
    .getByRole('switch', { name: 'Use Face ID', checked: true })
    .waitFor();
}

export const INVALIDATED_KEY_TITLE = "Your phone's security settings changed";

/** Signs a new user in, turns Face ID on, and ends on Profile. */
export async function openAppWithBiometrics(page, { hasAppLock }) {
  const user = await createUser();
  await page.goto('/');
  await signIn(page, user);
  await enableBiometrics(page, user);
  if (hasAppLock) {
    await page.getByRole('switch', { name: 'App lock' }).click();
  }
  await getButton(page, 'Back').click();
  return user;
}

/** Removes the preview's key, as a phone does when a face is added. */
export function enrolNewFace(page) {
  return page.evaluate(() => localStorage.removeItem('biometricKey'));
}

/** Resets the password to NEW_PASSWORD, starting from Welcome and ending on Sign in. */
export async function resetPassword(
  page,
  { email },
  documentNumber = DEV_USER_PASSPORT_NUMBER
) {
  await getButton(page, 'Sign in').click();
  await getField(page, 'Email').fill(email);
  await getButton(page, 'Forgot your password?').click();
  await enterSentCode(page, email, () =>
    getButton(page, 'Email me a code').click()
  );
  await getField(page, 'New password').fill(NEW_PASSWORD);
  await getField(page, 'Passport or licence number').fill(documentNumber);
  await getButton(page, 'Reset password').click();
}
