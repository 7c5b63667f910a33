import { expect, test } from '@playwright/test';
import { subDays } from 'date-fns/subDays';
import { getButton, getText, openApp, openAppAsNewUser } from '../support/app';
import { openConnectedApp } from '../support/liveUpdates';
import { sendMoney } from '../support/payments';
import { BANGKOK_BAR_IN_AUD, TOKYO_TRAIN } from '../support/purchases';
import {
  EXTREME_PURCHASE,
  EXTREME_USER,
  TYPICAL_USER,
  captureScreen,
  failRequests,
  stallRequests,
} from '../support/screenshots';
import {
  callApi,
  createUser,
  payWithCard,
  sendCardEvent,
} from '../support/server';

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

test('inbox of several days, and a cancelled card', async ({ page }) => {
  const user = await createUser(TYPICAL_USER);
  const authorizationRef = await payWithCard(user);
  await sendCardEvent(user, { type: 'refund', authorizationRef });
  await payWithCard(user, EXTREME_PURCHASE);
  await sendMoney(await createUser(TYPICAL_USER), user);
  await callApi(user, 'POST', `/cards/${user.cardId}/cancel`, {
    reason: 'lost',
  });
  const inbox = await callApi(user, 'GET', '/notifications');
  inbox.results.forEach((item, index) => {
    item.createdAt = subDays(
      item.createdAt,
      Math.floor(index / 2)
    ).toISOString();
  });
  await page.route('**/api/v1/notifications', (route) =>
    route.fulfill({ json: inbox })
  );
  await openApp(page, user);
  await getButton(page, /^Inbox/).click();
  await expect(getText(page, 'Yesterday')).toBeVisible();
  await captureScreen(page, 'notifications-inbox-days');
  await getButton(page, /Card cancelled/).click();
  await expect(getText(page, 'Your card now')).toBeVisible();
  await captureScreen(page, 'notifications-cancelled-card');
});

test('received money, and an item whose subject is gone', async ({ page }) => {
  // Reduce Motion hides the confetti.
  await page.emulateMedia({ reducedMotion: 'no-preference' });
  const user = await openConnectedApp(page);
  await sendMoney(await createUser(TYPICAL_USER), user);
  await expect(getText(page, /sent you/)).toBeVisible();
  await captureScreen(page, 'notifications-money-received');
  const inbox = await callApi(user, 'GET', '/notifications');
  // No expense has the id of the transaction.
  inbox.results[0].subjectType = 'expense';
  await page.route('**/api/v1/notifications', (route) =>
    route.fulfill({ json: inbox })
  );
  await getButton(page, /^Inbox/).click();
  await getButton(page, /sent you/).click();
  await expect(getText(page, 'This is no longer available')).toBeVisible();
  await captureScreen(page, 'notifications-subject-gone');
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
