import { test } from '@playwright/test';
import { getButton, getField, getText, openAppAsNewUser } from '../support/app';
import { DAY_MS } from '../support/dates';
import { choosePriceCurrency, openPriceCheck } from '../support/priceCheck';
import { updateCardControls } from '../support/purchases';
import {
  TYPICAL_USER,
  captureScreen,
  failRequests,
  stallRequests,
} from '../support/screenshots';

test('price check', async ({ page, context }) => {
  const user = await openAppAsNewUser(page, TYPICAL_USER);
  const priceField = getField(page, 'Local price');
  await openPriceCheck(page);
  await getText(page, 'At a glance').waitFor();
  await captureScreen(page, 'price-check-empty');
  await priceField.fill('4800');
  await captureScreen(page, 'price-check-covered');
  await priceField.fill('240000');
  await captureScreen(page, 'price-check-short');
  await updateCardControls(user, { usesOtherWallets: true });
  await getText(page, /^After we swap/).waitFor();
  await captureScreen(page, 'price-check-other-wallets');

  await getButton(page, /^Local price currency/).click();
  await captureScreen(page, 'price-check-currencies');
  await page.getByRole('searchbox').fill('Atlantis');
  await captureScreen(page, 'price-check-currencies-no-match');
  await getButton(page, 'Close').click();

  await context.setOffline(true);
  await page.clock.setFixedTime(Date.now() + 3 * DAY_MS);
  await choosePriceCurrency(page, 'Indonesia', 'IDR');
  await priceField.fill('125,000,000');
  await captureScreen(page, 'price-check-offline-long');
});

test('price check with no stored rates', async ({ page }) => {
  await stallRequests(page, '/rates');
  await openAppAsNewUser(page);
  await openPriceCheck(page);
  await captureScreen(page, 'price-check-loading');
  await failRequests(page, '/rates');
  await page.reload();
  await openPriceCheck(page);
  await getButton(page, 'Retry').waitFor();
  await captureScreen(page, 'price-check-error');
});
