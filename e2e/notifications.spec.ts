import { expect, test } from '@playwright/test';
import { getButton, getText } from './support/app';
import { openConnectedApp } from './support/liveUpdates';
import { payWithCard } from './support/server';

const FUNDED_USER = { balances: { AUD: '200' } };

function getPurchaseBanner(page) {
  return page.getByRole('link', { name: /at Chez Margot/ });
}

async function openInboxAfterPurchase(page) {
  await payWithCard(await openConnectedApp(page, FUNDED_USER));
  await getButton(page, 'Inbox, with unread items').click();
}

test('an inbox item opens its subject', async ({ page }) => {
  await openInboxAfterPurchase(page);

  await getButton(page, /at Chez Margot/).click();

  await expect(getText(page, 'Paris, France')).toBeVisible();
});

test('an opened item is no longer unread', async ({ page }) => {
  await openInboxAfterPurchase(page);

  await getButton(page, /^Unread.*at Chez Margot/).click();
  await getButton(page, 'Back').click();

  await expect(getButton(page, /^(?!Unread).*at Chez Margot/)).toBeVisible();
});

test('marking all read clears the mark on Home', async ({ page }) => {
  await openInboxAfterPurchase(page);

  await getButton(page, 'Mark all read').click();
  await getButton(page, 'Back').click();

  await expect(getButton(page, 'Inbox')).toBeVisible();
});

test("the banner fits between the header's buttons", async ({ page }) => {
  await payWithCard(await openConnectedApp(page, FUNDED_USER));

  const banner = (await getPurchaseBanner(page).boundingBox())!;

  const leftButton = (await getButton(page, 'Open profile').boundingBox())!;
  const rightButton = (await getButton(page, 'Scan to pay').boundingBox())!;
  expect(banner.x).toBeGreaterThan(leftButton.x + leftButton.width);
  expect(banner.x + banner.width).toBeLessThan(rightButton.x);
});

test('a muted category reaches the inbox with no banner', async ({ page }) => {
  const user = await openConnectedApp(page, FUNDED_USER);
  await getButton(page, /^Inbox/).click();
  await getButton(page, 'Notification settings').click();
  await Promise.all([
    page.waitForResponse((response) => response.request().method() === 'POST'),
    page.getByRole('switch', { name: 'Card payments' }).click(),
  ]);
  await getButton(page, 'Back').click();

  await payWithCard(user);

  await expect(getButton(page, /at Chez Margot/)).toBeVisible();
  // A retrying assertion would wait for a banner to time out.
  expect(await getPurchaseBanner(page).count()).toBe(0);
});
