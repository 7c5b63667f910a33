import { test } from '@playwright/test';
import { getButton, getText, openAppAsNewUser, openTab } from '../support/app';
import { EXTREME_USER, captureScreen } from '../support/screenshots';

test('profile', async ({ page }) => {
  await openAppAsNewUser(page);
  await openTab(page, 'Profile');
  await captureScreen(page, 'profile-top');
  await getText(page, /^Curlew \d/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'profile-end');
  await getButton(page, 'Sign out').click();
  await captureScreen(page, 'profile-sign-out');
});

test('appearance', async ({ page }) => {
  await openAppAsNewUser(page);
  await openTab(page, 'Profile');
  await getButton(page, 'Appearance').click();
  await captureScreen(page, 'profile-appearance');
});

test('profile offline, with a long name', async ({ page, context }) => {
  await openAppAsNewUser(page, EXTREME_USER);
  await openTab(page, 'Profile');
  await context.setOffline(true);
  await captureScreen(page, 'profile-offline-long-name');
});
