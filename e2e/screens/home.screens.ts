import { expect, test } from '@playwright/test';
import { getButton, getText, openApp, openAppAsNewUser } from '../support/app';
import { PARIS_HOTEL, TOKYO_TRAIN } from '../support/purchases';
import {
  EXTREME_PURCHASE,
  EXTREME_USER,
  TYPICAL_USER,
  captureScreen,
  failRequests,
  stallRequests,
} from '../support/screenshots';
import { createUser, payWithCard, sendCardEvent } from '../support/server';
import { addPersonalExpense } from '../support/trips';

test('home', async ({ page, context }) => {
  const user = await createUser(TYPICAL_USER);
  await payWithCard(user, TOKYO_TRAIN);
  await sendCardEvent(user, PARIS_HOTEL);
  await payWithCard(user);
  await openApp(page, user);
  await expect(getButton(page, /^Chez Margot/)).toBeVisible();
  await captureScreen(page, 'home-full');
  await context.setOffline(true);
  await captureScreen(page, 'home-offline');
  await failRequests(page, 'wallets');
  await context.setOffline(false);
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'home-refresh-failed');
});

test('home with a cash expense', async ({ page }) => {
  const user = await createUser(TYPICAL_USER);
  await payWithCard(user, TOKYO_TRAIN);
  await addPersonalExpense(user, {
    title: 'Shrine entry',
    amount: '500',
    currency: 'JPY',
  });
  await payWithCard(user);
  await openApp(page, user);
  await expect(getButton(page, /^Shrine entry/)).toBeVisible();
  await captureScreen(page, 'home-cash-expense');
});

test('home with no money', async ({ page }) => {
  const user = await openAppAsNewUser(page);
  await expect(getButton(page, /^Virtual card/)).toBeVisible();
  await captureScreen(page, 'home-empty');
  await sendCardEvent(user, { type: 'capture', isFinal: true });
  await expect(getText(page, /below zero$/)).toBeVisible();
  await captureScreen(page, 'home-negative');
});

test('home with long values', async ({ page }) => {
  const user = await createUser(EXTREME_USER);
  await sendCardEvent(user, { ...EXTREME_PURCHASE, type: 'refund' });
  await payWithCard(user, EXTREME_PURCHASE);
  await openApp(page, user);
  await expect(getButton(page, 'See all: Recent')).toBeVisible();
  await captureScreen(page, 'home-long-values');
});

test('home loading and error', async ({ page }) => {
  await stallRequests(page, 'wallets');
  await openAppAsNewUser(page);
  await expect(getButton(page, 'Swap')).toBeVisible();
  await captureScreen(page, 'home-loading');
  await failRequests(page, 'wallets');
  await page.reload();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'home-error');
});
