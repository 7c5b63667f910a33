import { test } from '@playwright/test';
import {
  getButton,
  getField,
  getText,
  openApp,
  openAppAsNewUser,
} from '../support/app';
import { captureReadStates, openProfileLink } from '../support/profile';
import { createRateTarget, reachRateTargets } from '../support/rateTargets';
import {
  EXTREME_USER,
  TYPICAL_USER,
  captureScreen,
} from '../support/screenshots';
import { callApi, createUser } from '../support/server';

test('rate targets', async ({ page, context }) => {
  const user = await openAppAsNewUser(page, EXTREME_USER);
  await captureReadStates(
    page,
    'Target rates',
    '/rate-targets',
    'rate-targets'
  );
  await getText(page, 'Name your rate').waitFor();
  await captureScreen(page, 'rate-targets-empty');
  await getButton(page, 'New target').click();
  await getText(page, 'Last 30 days').waitFor();
  await captureScreen(page, 'rate-targets-form');
  await getField(page, 'When 1 AUD buys').fill('9000');
  await captureScreen(page, 'rate-targets-form-error');
  await getButton(page, '+2%').click();
  await page.getByRole('switch').click();
  await getField(page, 'Amount to swap').fill('49000');
  await captureScreen(page, 'rate-targets-form-swap');

  await createRateTarget(user);
  await createRateTarget(user, { sellAmount: '500' });
  await createRateTarget(user, { sellAmount: '50000' });
  await reachRateTargets(user);
  await createRateTarget(user);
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

test('rate targets at the limit', async ({ page }) => {
  const user = await createUser(TYPICAL_USER);
  const { maxActiveCount } = await callApi(user, 'GET', '/rate-targets');
  for (let index = 0; index < maxActiveCount; index += 1) {
    await createRateTarget(user);
  }
  await openApp(page, user);
  await openProfileLink(page, 'Target rates');
  await getText(page, /^You can have \d+ targets/).waitFor();
  await captureScreen(page, 'rate-targets-limit');
});
