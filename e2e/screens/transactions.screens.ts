import { expect, test } from '@playwright/test';
import { addReceipt, addWorkNote } from '../support/annotations';
import { getButton, getText } from '../support/app';
import { pickDate } from '../support/datePicker';
import { DAY_MS, getDateAfter } from '../support/dates';
import {
  BANGKOK_BAR_IN_AUD,
  PARIS_HOTEL,
  TOKYO_ATM,
  TOKYO_TRAIN,
} from '../support/purchases';
import {
  EXTREME_PURCHASE,
  TYPICAL_USER,
  captureScreen,
  failRequests,
  stallRequests,
} from '../support/screenshots';
import { createUser, payWithCard, sendCardEvent } from '../support/server';
import { openHistory } from '../support/transactions';

const HOME_ROW_COUNT = 30;

function buildTokyoPurchase(name, localAmount, billingAmount) {
  const merchant = { name, city: 'TOKYO', country: 'JP', mcc: '5812' };
  return { localAmount, localCurrency: 'JPY', billingAmount, merchant };
}

test('transactions', async ({ page }) => {
  const user = await createUser(TYPICAL_USER);
  await payWithCard(user, TOKYO_TRAIN);
  await payWithCard(user, BANGKOK_BAR_IN_AUD);
  await sendCardEvent(user, PARIS_HOTEL);
  await sendCardEvent(user, EXTREME_PURCHASE);
  await payWithCard(user);
  await openHistory(page, user);
  await captureScreen(page, 'transactions-full');

  await getButton(page, 'Wallet').click();
  await captureScreen(page, 'transactions-wallet-sheet');
  await getButton(page, 'All wallets').click();
  await getButton(page, 'Category').click();
  await captureScreen(page, 'transactions-filter-sheet');
  await getButton(page, 'Accommodation').click();
  await expect(getButton(page, /euros/)).toHaveCount(1);
  await captureScreen(page, 'transactions-filtered');

  const searchField = page.getByRole('searchbox');
  await searchField.fill('Reykjavik');
  await expect(getText(page, 'Nothing matches')).toBeVisible();
  await captureScreen(page, 'transactions-no-match');
});

test('transactions of a trip', async ({ page }) => {
  const user = await createUser({ balances: { AUD: '900', JPY: '90000' } });
  const occurredAt = new Date(Date.now() - DAY_MS).toISOString();
  await sendCardEvent(user, { ...PARIS_HOTEL, occurredAt });
  await payWithCard(user, { ...TOKYO_ATM, occurredAt });
  await payWithCard(user, {
    ...buildTokyoPurchase('SEVEN-ELEVEN TOKYO', '860', '8.60'),
    occurredAt,
  });
  await payWithCard(
    user,
    buildTokyoPurchase('TORIKIZOKU 3CHOME', '18400', '184.00')
  );
  await payWithCard(user, buildTokyoPurchase('SQ *FUGLEN', '720', '7.20'));
  await openHistory(page, user);
  await getButton(page, /^Torikizoku/).click();
  await addWorkNote(page, 'Client dinner');
  await getButton(page, 'Receipt').click();
  await addReceipt(page);
  await getButton(page, 'Back').click();
  await getButton(page, 'Back').click();
  await expect(page.getByLabel('Has a receipt').last()).toBeVisible();
  await expect(getText(page, 'Receipt added')).toBeHidden();
  await captureScreen(page, 'transactions-days');

  await getButton(page, 'Date').click();
  await pickDate(page, 'From', getDateAfter(-1));
  await pickDate(page, 'To:', getDateAfter(-3));
  await captureScreen(page, 'transactions-date-range-invalid');
  await pickDate(page, 'To:', getDateAfter(-1));
  await captureScreen(page, 'transactions-date-range');
  await getButton(page, 'Use these dates').click();
  await expect(getButton(page, /^Fuglen/)).toBeHidden();
  await captureScreen(page, 'transactions-dates-filtered');
});

test('transactions with no response', async ({ page, context }) => {
  const user = await createUser(TYPICAL_USER);
  // With no row beyond those of Home, a search would need no response.
  for (let index = 0; index < HOME_ROW_COUNT; index += 1) {
    await sendCardEvent(user, { localAmount: '3.00', billingAmount: '4.95' });
  }
  await payWithCard(user, TOKYO_TRAIN);
  await openHistory(page, user);
  const searchField = page.getByRole('searchbox');
  await stallRequests(page, '/transactions');
  await searchField.fill('Reykjavik');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, 'transactions-loading');
  await failRequests(page, '/transactions');
  await searchField.fill('Oslo');
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'transactions-error');
  await context.setOffline(true);
  await getButton(page, 'Clear filters').click();
  await captureScreen(page, 'transactions-offline');
  await searchField.fill('Narita');
  await expect(getText(page, /saved on this phone/)).toBeVisible();
  await captureScreen(page, 'transactions-offline-search');
});

test('transactions empty', async ({ page }) => {
  // No link opens an empty history, so its response is replaced.
  await page.route('**/api/v1/transactions?*', (route) =>
    route.fulfill({ json: { results: [], nextCursor: null } })
  );
  await openHistory(page, await createUser(TYPICAL_USER));
  await expect(getText(page, 'No transactions yet')).toBeVisible();
  await captureScreen(page, 'transactions-empty');
});
