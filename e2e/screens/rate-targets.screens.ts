import { test } from '@playwright/test';
import { getButton, getField, getText, openAppAsNewUser } from '../support/app';
import {
  EXTREME_USER,
  captureScreen,
  failRequests,
} from '../support/screenshots';
import { callApi, callServer } from '../support/server';
import { openProfileLink } from '../support/trips';

function createEuroTarget(user, fields = {}) {
  return callApi(user, 'POST', '/rate-targets', {
    fromCurrency: 'AUD',
    toCurrency: 'EUR',
    targetRate: '0.64',
    ...fields,
  });
}

test('rate targets', async ({ page, context }) => {
  const user = await openAppAsNewUser(page, EXTREME_USER);
  await openProfileLink(page, 'Target rates');
  await getText(page, 'Name your rate').waitFor();
  await captureScreen(page, 'rate-targets-empty');
  await getButton(page, 'New target').click();
  await getText(page, 'Last 30 days').waitFor();
  await captureScreen(page, 'rate-targets-form');
  await getField(page, 'When 1 AUD buys').fill('9000');
  await captureScreen(page, 'rate-targets-form-error');
  await getButton(page, '+2%').click();
  await page.getByRole('switch').click();
  await getField(page, 'Amount to swap').fill('99000');
  await captureScreen(page, 'rate-targets-form-swap');

  await createEuroTarget(user);
  await createEuroTarget(user, { sellAmount: '500' });
  await createEuroTarget(user, { sellAmount: '500000' });
  await callServer('POST', `/dev/users/${user.id}/rate-targets/reach`);
  await createEuroTarget(user);
  await getButton(page, 'Set target').click();
  await getText(page, 'AUD to IDR').waitFor();
  await page.getByRole('status').waitFor({ state: 'hidden' });
  await captureScreen(page, 'rate-targets-list');
  await getButton(page, /^Cancel the target.*EUR/).click();
  await captureScreen(page, 'rate-targets-cancel');
  await getButton(page, 'Keep it').click();
  await context.setOffline(true);
  await getText(page, /^Reached/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'rate-targets-offline');
});

test('rate targets failing', async ({ page }) => {
  await failRequests(page, '/rate-targets');
  await openAppAsNewUser(page);
  await openProfileLink(page, 'Target rates');
  await getButton(page, 'Retry').waitFor();
  await captureScreen(page, 'rate-targets-error');
});
