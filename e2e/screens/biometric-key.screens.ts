import { test } from '@playwright/test';
import { getButton, getText, openTab } from '../support/app';
import { captureScreen } from '../support/screenshots';
import {
  INVALIDATED_KEY_TITLE,
  enrolNewFace,
  openAppWithBiometrics,
  signOut,
} from '../support/signIn';

test('a new face at step-up and sign-in', async ({ page }) => {
  await openAppWithBiometrics(page, { hasAppLock: false });
  await enrolNewFace(page);

  await openTab(page, 'Card');
  await getButton(page, /^Show details/).click();
  await getText(page, INVALIDATED_KEY_TITLE).waitFor();
  await captureScreen(page, 'biometric-key-invalidated-step-up');

  await getButton(page, 'Close').click();
  await signOut(page);
  await getButton(page, 'Sign in').click();
  await getText(page, INVALIDATED_KEY_TITLE).waitFor();
  await captureScreen(page, 'biometric-key-invalidated-sign-in');
});

test('a new face at the app lock', async ({ page }) => {
  await openAppWithBiometrics(page, { hasAppLock: true });
  await enrolNewFace(page);

  await page.reload();
  await getText(page, INVALIDATED_KEY_TITLE).waitFor();
  await captureScreen(page, 'biometric-key-invalidated-lock');
});

test('an outdated key at the app lock', async ({ page }) => {
  await openAppWithBiometrics(page, { hasAppLock: true });
  await page.evaluate(() => localStorage.setItem('biometricKeyVersion', '2'));

  await page.reload();
  await getText(page, 'Set up Face ID again').waitFor();
  await captureScreen(page, 'biometric-key-outdated-lock');
});
