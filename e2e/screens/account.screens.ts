import { expect, test } from '@playwright/test';
import { getText } from '../support/app';
import { openConnectedApp } from '../support/liveUpdates';
import { captureScreen } from '../support/screenshots';
import { callApi } from '../support/server';

test('sign-out by the server', async ({ page }) => {
  await callApi(await openConnectedApp(page), 'POST', '/auth/signout');
  await expect(getText(page, "You've been signed out")).toBeVisible();
  await captureScreen(page, 'account-signed-out');
});
