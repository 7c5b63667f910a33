import { test } from '@playwright/test';
import {
  getButton,
  getField,
  getText,
  openAppAsNewUser,
  openTab,
} from '../support/app';
import { captureScreen } from '../support/screenshots';
import { createUser } from '../support/server';
import { enableBiometrics, signIn, submitCredentials } from '../support/signIn';

async function restartWithBiometrics(page, mode) {
  await page.evaluate(
    (value) => localStorage.setItem('biometrics', value),
    mode
  );
  await page.reload();
}

test('sign-in and password reset', async ({ page, context }) => {
  const user = await createUser();
  await page.clock.install();
  await page.goto('/');
  await getButton(page, 'Sign in').click();
  await context.setOffline(true);
  await captureScreen(page, 'sign-in-offline');
  await context.setOffline(false);
  await submitCredentials(page, { ...user, password: 'incorrect' });
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'sign-in-rejected');

  await submitCredentials(page, user);
  await getField(page, '6-digit code').fill('000000');
  await getText(page, /^That code isn't right/).waitFor();
  await page.clock.fastForward(30_000);
  await captureScreen(page, 'sign-in-code-incorrect');

  await getButton(page, 'Back').click();
  await getButton(page, 'Forgot your password?').click();
  await captureScreen(page, 'sign-in-forgot-password');
  await getButton(page, 'Email me a code').click();
  await getField(page, 'New password').waitFor();
  await captureScreen(page, 'sign-in-reset');
  await getButton(page, "Don't have your ID number?").click();
  await captureScreen(page, 'sign-in-reset-help');
});

test('biometrics and app lock', async ({ page }) => {
  const user = await createUser();
  await page.goto('/');
  await signIn(page, user);
  await enableBiometrics(page, user);
  await page.getByRole('switch', { name: 'App lock' }).click();
  await captureScreen(page, 'sign-in-biometric-settings');

  await restartWithBiometrics(page, 'unavailable');
  await getText(page, 'Curlew is locked').waitFor();
  await captureScreen(page, 'sign-in-locked-no-biometrics');
  await restartWithBiometrics(page, 'failing');
  await getText(page, 'Curlew is locked').waitFor();
  await captureScreen(page, 'sign-in-locked');

  await getButton(page, 'Sign out and use password').click();
  await getButton(page, 'Sign in').click();
  await getButton(page, 'Sign in with Face ID').click();
  await getText(page, 'Try again or use your password.').waitFor();
  await captureScreen(page, 'sign-in-biometrics-failed');
});

test('a phone with no biometrics', async ({ page }) => {
  await openAppAsNewUser(page);
  await restartWithBiometrics(page, 'unavailable');
  await openTab(page, 'Profile');
  await getButton(page, /^Security/).click();
  await captureScreen(page, 'sign-in-biometrics-unavailable');
});

test('privacy overlay above an open sheet', async ({ page }) => {
  await openAppAsNewUser(page);
  await getButton(page, 'Swap').click();
  await getButton(page, /^You get currency/).click();
  await page.evaluate(() => {
    Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
    document.dispatchEvent(new Event('visibilitychange'));
  });
  await captureScreen(page, 'sign-in-privacy-overlay');
});
