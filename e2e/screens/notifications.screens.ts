import { expect, test } from '@playwright/test';
import { getButton, getText, openAppAsNewUser } from '../support/app';
import { openConnectedApp } from '../support/liveUpdates';
import { BANGKOK_BAR_IN_AUD, TOKYO_TRAIN } from '../support/purchases';
import {
  EXTREME_PURCHASE,
  EXTREME_USER,
  captureScreen,
  failRequests,
  stallRequests,
} from '../support/screenshots';
import { callApi, payWithCard } from '../support/server';

test('banner and inbox', async ({ page, context }) => {
  const user = await openConnectedApp(page, EXTREME_USER);
  const banner = page.getByRole('link', { name: / at / });
  await payWithCard(user);
  await expect(banner).toBeVisible();
  await captureScreen(page, 'notifications-banner-home');
  await getButton(page, 'Load').click();
  for (const purchase of [BANGKOK_BAR_IN_AUD, TOKYO_TRAIN, EXTREME_PURCHASE]) {
    await payWithCard(user, purchase);
  }
  await captureScreen(page, 'notifications-banner-long');
  await getButton(page, 'Close').click();
  const [, , ...olderItems] = (await callApi(user, 'GET', '/notifications'))
    .results;
  for (const { id } of olderItems) {
    await callApi(user, 'POST', `/notifications/${id}/read`);
  }
  await getButton(page, /^Inbox/).click();
  await expect(banner).toBeHidden();
  await captureScreen(page, 'notifications-inbox');
  await context.setOffline(true);
  await captureScreen(page, 'notifications-inbox-offline');
});

test('empty inbox and preferences', async ({ page, context }) => {
  await openAppAsNewUser(page);
  await getButton(page, /^Inbox/).click();
  await expect(getText(page, 'Nothing here yet')).toBeVisible();
  await captureScreen(page, 'notifications-inbox-empty');
  await getButton(page, 'Notification settings').click();
  await page.getByRole('switch', { name: 'Target rates' }).click();
  await captureScreen(page, 'notifications-preferences');
  await context.setOffline(true);
  await captureScreen(page, 'notifications-preferences-offline');
});

test('preferences with the permission denied', async ({ page }) => {
  await page.addInitScript(() =>
    localStorage.setItem('deniedPermissions', 'notifications')
  );
  await openAppAsNewUser(page);
  await getButton(page, /^Inbox/).click();
  await getButton(page, 'Notification settings').click();
  await expect(getText(page, 'Always on')).toBeVisible();
  await captureScreen(page, 'notifications-preferences-denied');
});

for (const [stateName, interceptRequests] of Object.entries({
  loading: stallRequests,
  error: failRequests,
})) {
  test(`notifications ${stateName}`, async ({ page }) => {
    await interceptRequests(page, '/notification');
    await openConnectedApp(page);
    await getButton(page, 'Inbox').click();
    await captureScreen(page, `notifications-inbox-${stateName}`);
    await getButton(page, 'Notification settings').click();
    await captureScreen(page, `notifications-preferences-${stateName}`);
  });
}
