import { expect, test } from '@playwright/test';
import { getButton, getText } from '../support/app';
import { openConnectedApp } from '../support/liveUpdates';
import { BANGKOK_BAR_IN_AUD, TOKYO_TRAIN } from '../support/purchases';
import {
  EXTREME_PURCHASE,
  EXTREME_USER,
  captureScreen,
  failRequests,
  stallRequests,
} from '../support/screenshots';
import { PARIS_DINNER, payWithCard, sendCardEvent } from '../support/server';

async function openAppAfterPurchases(page, purchases) {
  const user = await openConnectedApp(page, EXTREME_USER);
  for (const purchase of purchases) {
    await payWithCard(user, purchase);
  }
}

function waitForBannerToClose(page) {
  return expect(page.getByRole('link')).toBeHidden();
}

test('cash back', async ({ page, context }) => {
  await openAppAfterPurchases(page, [
    EXTREME_PURCHASE,
    BANGKOK_BAR_IN_AUD,
    TOKYO_TRAIN,
    PARIS_DINNER,
  ]);
  await getButton(page, /cash back this month/).click();
  await expect(getButton(page, /^Chez Margot Pending/)).toBeVisible();
  await waitForBannerToClose(page);
  await captureScreen(page, 'cashback-full');
  await getButton(page, 'Paid').click();
  await expect(getText(page, 'Nothing paid yet')).toBeVisible();
  await context.setOffline(true);
  await captureScreen(page, 'cashback-offline-none-paid');
});

test('paid and reversed cash back', async ({ page }) => {
  const user = await openConnectedApp(page, EXTREME_USER);
  await sendCardEvent(user, {
    type: 'refund',
    authorizationRef: await payWithCard(user),
  });
  await payWithCard(user, EXTREME_PURCHASE);
  // A real payout takes 30 days, so the reply is edited.
  await page.route('**/api/v1/cashback', async (route) => {
    const json = await (await route.fetch()).json();
    json.results[0].state = 'paid';
    await route.fulfill({ json });
  });
  await getButton(page, /cash back this month/).click();
  await page.setViewportSize({ width: 320, height: 568 });
  await getButton(page, /^Chez Margot Reversed/).scrollIntoViewIfNeeded();
  await waitForBannerToClose(page);
  await captureScreen(page, 'cashback-paid-and-reversed');
});

test('cash back empty', async ({ page }) => {
  await openAppAfterPurchases(page, []);
  await getButton(page, /cash back overseas/).click();
  await expect(getText(page, 'No cash back yet')).toBeVisible();
  await captureScreen(page, 'cashback-empty');
});

test('cash back loading and error', async ({ page }) => {
  await failRequests(page, '/cashback');
  await openAppAfterPurchases(page, [PARIS_DINNER]);
  await getButton(page, /^Chez Margot/).click();
  await getButton(page, /^\$1.32 cash back/).click();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await waitForBannerToClose(page);
  await captureScreen(page, 'cashback-error');
  await stallRequests(page, '/cashback');
  await getButton(page, 'Retry').click();
  await captureScreen(page, 'cashback-loading');
});
