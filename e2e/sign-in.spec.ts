import { expect, test } from '@playwright/test';
import { getButton, getText } from './support/app';
import { signInAfterReset } from './support/profile';
import { createUser } from './support/server';
import {
  enableBiometrics,
  resetPassword,
  signIn,
  signOut,
  submitCredentials,
} from './support/signIn';

async function openWelcome(page) {
  await page.goto('/');
  return createUser({ legalName: 'Mia Tran' });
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
  await signInAfterReset(page, await createUser({ legalName: 'Mia Tran' }));

  await expect(getText(page, 'Hi, Mia')).toBeVisible();
});

test('a reset with the wrong ID number is rejected', async ({ page }) => {
  const user = await openWelcome(page);

  await resetPassword(page, user, 'PA7654321');

  await expect(
    getText(page, /^Enter the number of the ID you signed up with/)
  ).toBeVisible();
});
