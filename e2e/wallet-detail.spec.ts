import { expect, test } from '@playwright/test';
import { getButton, getText, openApp } from './support/app';
import { PARIS_HOTEL, TOKYO_TRAIN } from './support/purchases';
import { createUser, payWithCard, sendCardEvent } from './support/server';

async function openWallet(page, user, currency) {
  await openApp(page, user);
  await getButton(page, new RegExp(`^${currency}`)).click();
  await expect(getText(page, 'Transactions')).toBeVisible();
}

test('a wallet shows a hold with its merchant and release date', async ({
  page,
}) => {
  const user = await createUser({ balances: { EUR: '310' } });
  await sendCardEvent(user, PARIS_HOTEL);

  await openWallet(page, user, 'EUR');

  await expect(getText(page, '€150.00 on hold')).toBeVisible();
  await expect(
    getButton(page, /^Hôtel du Canal Released by \d+ \w+/)
  ).toBeVisible();
});

test('a wallet lists only its own transactions', async ({ page }) => {
  const user = await createUser({ balances: { AUD: '100', EUR: '100' } });
  await payWithCard(user);
  await payWithCard(user, TOKYO_TRAIN);

  await openWallet(page, user, 'AUD');

  await expect(getButton(page, /^Narita Express/)).toContainText('−$30.70');
  await expect(getButton(page, /^Chez Margot/)).toBeHidden();
});

test('a negative AUD wallet says how to fix it', async ({ page }) => {
  const user = await createUser({ balances: { AUD: '46' } });
  await sendCardEvent(user, { type: 'capture', isFinal: true });

  await openWallet(page, user, 'AUD');

  await expect(
    getText(page, 'Your AUD wallet is $20.00 below zero')
  ).toBeVisible();
  await expect(getButton(page, 'Load money')).toBeEnabled();
});
