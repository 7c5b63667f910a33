import { expect, test } from '@playwright/test';
import { getButton, getField, getText, openAppAsNewUser } from '../support/app';
import {
  EXTREME_USER,
  TYPICAL_USER,
  captureScreen,
  failRequests,
} from '../support/screenshots';
import { publishRateJump, swapOnOtherDevice } from '../support/swaps';

async function openQuote(page, userFields = TYPICAL_USER) {
  const user = await openAppAsNewUser(page, userFields);
  await getButton(page, 'Swap').click();
  await getField(page, 'You swap').fill('500');
  await expect(getButton(page, 'Confirm')).toBeEnabled();
  return user;
}

test('swap', async ({ page }) => {
  await openQuote(page);
  await captureScreen(page, 'swap-quote');
  await getButton(page, 'Confirm').click();
  await expect(getButton(page, 'Done')).toBeVisible();
  await captureScreen(page, 'swap-receipt');
});

test('swap with long amounts', async ({ page }) => {
  await openQuote(page, EXTREME_USER);
  await getButton(page, 'You get currency: EUR').click();
  await captureScreen(page, 'swap-wallet-picker');
  await getButton(page, /^IDR/).click();
  await getField(page, 'You get').click();
  await getField(page, 'You get').fill('125,000,000');
  await getButton(page, 'Confirm').click({ trial: true });
  await captureScreen(page, 'swap-long-amounts');
  await getButton(page, 'Confirm').click();
  await expect(getButton(page, 'Done')).toBeVisible();
  await captureScreen(page, 'swap-receipt-long-amounts');
});

test('swap input states', async ({ page }) => {
  await page.clock.install();
  await openQuote(page);
  await page.clock.fastForward(31_000);
  await captureScreen(page, 'swap-expired');
  await getField(page, 'You swap').fill('1.250');
  await captureScreen(page, 'swap-ambiguous-amount');
  await getField(page, 'You swap').fill('2000');
  await expect(getButton(page, /^Load .* first$/)).toBeVisible();
  await captureScreen(page, 'swap-above-balance');
  await failRequests(page, '/quotes');
  await getField(page, 'You swap').fill('20');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'swap-error');
});

test('swap rejections', async ({ page }) => {
  const user = await openQuote(page, EXTREME_USER);
  await swapOnOtherDevice(user);
  await getButton(page, 'Confirm').click();
  await getText(page, /made another swap/).waitFor();
  await captureScreen(page, 'swap-expired-by-other-device');
  await getField(page, 'You swap').click();
  await getField(page, 'You swap').fill('50000');
  await getButton(page, 'Confirm').click();
  await getText(page, /daily swap limit/).waitFor();
  await captureScreen(page, 'swap-above-cap');
  await publishRateJump(user, 'PHP');
  await getButton(page, 'You get currency: EUR').click();
  await getButton(page, /^PHP/).click();
  await getText(page, /swaps are paused/).waitFor();
  await captureScreen(page, 'swap-paused');
});

test('swap with an unknown outcome', async ({ page, context }) => {
  await openQuote(page);
  await page.route('**/swaps', async (route) => {
    await context.setOffline(true);
    await route.abort();
  });
  await getButton(page, 'Confirm').click();
  await captureScreen(page, 'swap-checking');
  await context.setOffline(false);
  await expect(getText(page, "This didn't go through")).toBeVisible();
  await captureScreen(page, 'swap-cancelled');
});
