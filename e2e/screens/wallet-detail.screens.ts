import { expect, test } from '@playwright/test';
import { getButton, getText, openApp, openTab } from '../support/app';
import { PARIS_HOTEL } from '../support/purchases';
import {
  EXTREME_PURCHASE,
  EXTREME_USER,
  captureScreen,
  failRequests,
  replaceHomeSection,
  stallRequests,
} from '../support/screenshots';
import { createUser, payWithCard, sendCardEvent } from '../support/server';

async function captureWallet(page, currency, expectedText, stateName) {
  await getButton(page, new RegExp(`^${currency}`)).click();
  await expect(getText(page, expectedText)).toBeVisible();
  await captureScreen(page, `wallet-detail-${stateName}`);
  await getButton(page, 'Back').click();
}

test('wallet detail', async ({ page, context }) => {
  const user = await createUser({ balances: { AUD: '46', EUR: '500' } });
  await payWithCard(user);
  await sendCardEvent(user, PARIS_HOTEL);
  await sendCardEvent(user, {
    type: 'capture',
    localCurrency: 'CHF',
    isFinal: true,
  });
  // With Home's rows, a wallet would show neither a skeleton nor an error.
  await replaceHomeSection(page, 'recentTransactions', {
    results: [],
    hasOlderRows: true,
  });
  await openApp(page, user);
  await openTab(page, 'Wallets');

  await captureWallet(page, 'EUR', /^Released by/, 'holds');
  await captureWallet(page, 'AUD', 'Today', 'negative');
  await captureWallet(page, 'USD', 'Nothing in USD yet', 'empty');
  await stallRequests(page, '/transactions');
  await captureWallet(page, 'GBP', 'Transactions', 'loading');
  await failRequests(page, '/transactions');
  await captureWallet(page, 'NZD', 'Retry', 'error');
  await context.setOffline(true);
  await captureWallet(page, 'EUR', /^Released by/, 'offline');
});

test('wallet detail with long values', async ({ page }) => {
  const user = await createUser(EXTREME_USER);
  await sendCardEvent(user, EXTREME_PURCHASE);
  await sendCardEvent(user, { ...EXTREME_PURCHASE, type: 'refund' });
  await openApp(page, user);
  await captureWallet(page, 'IDR', /^Released by/, 'long-values');
});
