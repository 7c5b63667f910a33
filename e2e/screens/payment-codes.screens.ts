import { expect, test } from '@playwright/test';
import { getButton, getField, openAppAsNewUser } from '../support/app';
import { scanCode } from '../support/payments';
import {
  EXTREME_USER,
  captureScreen,
  failRequests,
  stallRequests,
} from '../support/screenshots';
import { createUser } from '../support/server';
import { confirmWithPassword } from '../support/stepUp';

test('payment codes', async ({ page }) => {
  await openAppAsNewUser(page, EXTREME_USER);
  await getButton(page, 'Scan to pay').click();
  await captureScreen(page, 'payment-codes-scanner');
  await getButton(page, 'My code').click();
  await captureScreen(page, 'payment-codes-mine');
  await getButton(page, /currency: AUD$/).click();
  await getButton(page, /^IDR/).click();
  await getField(page, 'Amount (optional)').fill('125,000,000');
  await captureScreen(page, 'payment-codes-mine-with-amount');
  await getButton(page, 'Back').click();
  await scanCode(page, 'https://example.com/menu');
  await captureScreen(page, 'payment-codes-unknown');
  await scanCode(page, 'curlew://pay/61491571266');
  await expect(getButton(page, 'Choose someone else')).toBeVisible();
  await captureScreen(page, 'payment-codes-no-account');
});

test('a payment code in baht, paid from AUD', async ({ page }) => {
  const { mobile } = await createUser({ legalName: 'Priya Sharma' });
  const payer = await openAppAsNewUser(page, { balances: { AUD: '400' } });
  await getButton(page, 'Scan to pay').click();
  await scanCode(
    page,
    `curlew://pay/${mobile.slice(1)}?amount=300.00&currency=THB`
  );
  await expect(getButton(page, 'Swap to THB')).toBeVisible();
  await captureScreen(page, 'payment-codes-foreign-amount');
  await getButton(page, 'Review').click();
  await expect(getButton(page, 'Send ฿300.00')).toBeEnabled();
  await captureScreen(page, 'payment-codes-foreign-review');
  await getButton(page, 'Send ฿300.00').click();
  await confirmWithPassword(page, payer);
  await expect(getButton(page, 'Done')).toBeVisible();
  await captureScreen(page, 'payment-codes-foreign-receipt');
});

test('payment codes with no camera and no confirmed mobile', async ({
  page,
}) => {
  await openAppAsNewUser(page, { isMobileConfirmed: false });
  await page.evaluate(() =>
    localStorage.setItem('deniedPermissions', 'camera')
  );
  await getButton(page, 'Scan to pay').click();
  await expect(getButton(page, 'Open settings')).toBeVisible();
  await captureScreen(page, 'payment-codes-camera-denied');
  await getButton(page, 'My code').click();
  await captureScreen(page, 'payment-codes-mine-unconfirmed');
});

test('a payment link whose recipient does not load', async ({ page }) => {
  await failRequests(page, '/recipient-lookups');
  await openAppAsNewUser(page);
  await page.goto('/pay/61491571266');
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'payment-codes-recipient-error');
  await stallRequests(page, '/recipient-lookups');
  await getButton(page, 'Retry').click();
  await captureScreen(page, 'payment-codes-recipient-loading');
});
