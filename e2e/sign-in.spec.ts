import { expect, test } from '@playwright/test';
import { getButton, getField, getText } from './support/app';
import { createUser } from './support/server';
import {
  enableBiometrics,
  enterSentCode,
  signIn,
  signOut,
  submitCredentials,
} from './support/signIn';

const DEV_USER_PASSPORT_NUMBER = 'PA1234567';
const NEW_PASSWORD = 'another long password';

async function openWelcome(page) {
  await page.goto('/');
  return createUser({ legalName: 'Mia Tran' });
}

async function resetPassword(page, { email }, documentNumber) {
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

test('a device needs a code only at its first sign-in', async ({ page }) => {
  const user = await openWelcome(page);
  await signIn(page, user);
  await signOut(page);

  await getButton(page, 'Sign in').click();
  await submitCredentials(page, user);

  await expect(getText(page, 'Hi, Mia')).toBeVisible();
});

test('Face ID signs in without the password', async ({ page }) => {
  const user = await openWelcome(page);
  await signIn(page, user);
  await enableBiometrics(page, user);
  await getButton(page, 'Back').click();
  await signOut(page);

  await getButton(page, 'Sign in').click();
  await getButton(page, 'Sign in with Face ID').click();

  await expect(getText(page, 'Hi, Mia')).toBeVisible();
});

test('a forgotten password is reset with an emailed code and the ID number', async ({
  page,
}) => {
  const user = await openWelcome(page);

  await resetPassword(page, user, DEV_USER_PASSPORT_NUMBER);
  await enterSentCode(page, user.email, () =>
    submitCredentials(page, { ...user, password: NEW_PASSWORD })
  );

  await expect(getText(page, 'Hi, Mia')).toBeVisible();
});

test('a reset with the wrong ID number is refused', async ({ page }) => {
  const user = await openWelcome(page);

  await resetPassword(page, user, 'PA7654321');

  await expect(
    getText(page, /^Enter the number of the ID you signed up with/)
  ).toBeVisible();
});
