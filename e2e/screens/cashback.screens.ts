import { expect, test } from '@playwright/test';
import { getButton, getText, openApp, openAppAsNewUser } from '../support/app';
import { TOKYO_TRAIN } from '../support/purchases';
import {
  EXTREME_PURCHASE,
  EXTREME_USER,
  TYPICAL_USER,
  captureScreen,
  failRequests,
  stallRequests,
} from '../support/screenshots';
import { openAppAsSeededMainUser } from '../support/seededUsers';
import { createUser, payWithCard, sendCardEvent } from '../support/server';
import { openTransaction } from '../support/transactions';

test('cash back', async ({ page }) => {
  await openAppAsSeededMainUser(page);
  await getButton(page, /cash back this month/).click();
  await expect(getButton(page, /^Chez Margot Pending/)).toBeVisible();
  await captureScreen(page, 'cashback-full');
  await getButton(page, 'Paid').click();
  await expect(getButton(page, /^Sakura Ryokan Paid/)).toBeVisible();
  await captureScreen(page, 'cashback-paid');
});

test('cash back with long values', async ({ page, context }) => {
  const user = await createUser(EXTREME_USER);
  const authorizationRef = await payWithCard(user, TOKYO_TRAIN);
  await sendCardEvent(user, {
    ...TOKYO_TRAIN,
    type: 'refund',
    authorizationRef,
  });
  await payWithCard(user, EXTREME_PURCHASE);
  await openApp(page, user);
  await getButton(page, /cash back this month/).click();
  await expect(getButton(page, /^Narita Express Reversed/)).toBeVisible();
  await captureScreen(page, 'cashback-long-and-reversed');
  await getButton(page, 'Paid').click();
  await expect(getText(page, 'Nothing paid yet')).toBeVisible();
  await context.setOffline(true);
  await captureScreen(page, 'cashback-offline-none-paid');
});

test('cash back empty', async ({ page }) => {
  await openAppAsNewUser(page);
  await getButton(page, /cash back overseas/).click();
  await expect(getText(page, 'No cash back yet')).toBeVisible();
  await captureScreen(page, 'cashback-empty');
});

test('cash back loading and error', async ({ page }) => {
  const user = await createUser(TYPICAL_USER);
  await payWithCard(user);
  await failRequests(page, '/cashback');
  await openTransaction(page, user, /^Chez Margot/);
  await getButton(page, /^\$1.32 cash back/).click();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'cashback-error');
  await stallRequests(page, '/cashback');
  await getButton(page, 'Retry').click();
  await captureScreen(page, 'cashback-loading');
});
