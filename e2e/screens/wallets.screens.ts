import { expect, test } from '@playwright/test';
import { getButton, openAppAsNewUser, openTab } from '../support/app';
import {
  EXTREME_USER,
  TYPICAL_USER,
  captureScreen,
  failRequests,
  stallRequests,
} from '../support/screenshots';

test('wallets', async ({ page, context }) => {
  await openAppAsNewUser(page, TYPICAL_USER);
  await openTab(page, 'Wallets');
  await expect(getButton(page, /^USD/)).toBeVisible();
  await captureScreen(page, 'wallets-full');
  await page.getByRole('searchbox').fill('dollars');
  await captureScreen(page, 'wallets-search');
  await context.setOffline(true);
  await page.getByRole('searchbox').fill('Mexico');
  await captureScreen(page, 'wallets-offline-no-wallet');
});

test('wallets with long values', async ({ page }) => {
  await openAppAsNewUser(page, EXTREME_USER);
  await openTab(page, 'Wallets');
  await expect(getButton(page, /^USD/)).toBeVisible();
  await captureScreen(page, 'wallets-long-values');
});

test('wallets loading', async ({ page }) => {
  await stallRequests(page, 'wallets');
  await openAppAsNewUser(page);
  await openTab(page, 'Wallets');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, 'wallets-loading');
});

test('wallets error', async ({ page }) => {
  await failRequests(page, 'wallets');
  await openAppAsNewUser(page);
  await openTab(page, 'Wallets');
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'wallets-error');
});
