import { test } from '@playwright/test';
import {
  RECEIPT_FILE,
  addReceipt,
  addWorkNote,
  fillExpenseWithReceipt,
} from '../support/annotations';
import { getButton, getField, getText } from '../support/app';
import { createGroup, openGroup } from '../support/groups';
import { payDinnerShare } from '../support/payments';
import {
  EXTREME_PURCHASE,
  EXTREME_USER,
  TYPICAL_USER,
  captureScreen,
  failRequests,
  stallRequests,
} from '../support/screenshots';
import { createUser, payWithCard } from '../support/server';
import { DOCUMENT_FILE, attachFile } from '../support/students';
import { openTransaction } from '../support/transactions';
import { createTrip } from '../support/trips';

const TOKYO_DINNER = {
  localAmount: '18400',
  localCurrency: 'JPY',
  billingAmount: '184.00',
  merchant: {
    name: 'TORIKIZOKU 3CHOME',
    city: 'Tokyo',
    country: 'JP',
    mcc: '5812',
  },
};

async function openDinner(page) {
  const user = await createUser(TYPICAL_USER);
  await createTrip(user, { countries: ['JP'] });
  await payWithCard(user, TOKYO_DINNER);
  await openTransaction(page, user, /^Torikizoku/i);
}

test('a purchase with a note and receipts', async ({ page }) => {
  await openDinner(page);
  await addWorkNote(page, 'Client dinner');
  await getButton(page, 'Receipt').click();
  await captureScreen(page, 'receipts-empty');
  await addReceipt(page);
  await addReceipt(page, DOCUMENT_FILE);
  await captureScreen(page, 'receipts');
  await getButton(page, /^Photo \d/).click();
  await captureScreen(page, 'receipt-photo');
  await getButton(page, 'Back').click();
  await getButton(page, 'Back').click();
  await getText(page, 'Receipt added').waitFor({ state: 'hidden' });
  await captureScreen(page, 'transaction-detail-annotated');
  await getButton(page, 'Note').click();
  await getField(page, 'Your note').waitFor();
  await captureScreen(page, 'note');
  await getButton(page, 'Close').click();
  await getButton(page, /^Category/).click();
  await captureScreen(page, 'transaction-category');
});

test('a receipt that does not upload', async ({ page }) => {
  await openDinner(page);
  await getButton(page, 'Receipt').click();
  await failRequests(page, '/transactions');
  await attachFile(page, 'Add a receipt: Camera', RECEIPT_FILE);
  await getButton(page, 'Retry').waitFor();
  await captureScreen(page, 'receipts-failed');
  await stallRequests(page, '/transactions');
  await getButton(page, 'Retry').click();
  await captureScreen(page, 'receipts-uploading');
});

test('a long note on a purchase with no cash back', async ({ page }) => {
  const user = await createUser(EXTREME_USER);
  const merchant = { ...EXTREME_PURCHASE.merchant, mcc: '7298' };
  await payWithCard(user, { ...EXTREME_PURCHASE, merchant });
  await openTransaction(page, user, /^Ubud/);
  await addWorkNote(
    page,
    'Two days of workshops with the Jakarta team. Claim the venue, but not the massage.'
  );
  await getText(page, 'Saved').waitFor();
  await getText(page, 'Saved').waitFor({ state: 'hidden' });
  await captureScreen(
    page,
    'transaction-detail-long-note',
    getText(page, 'No cash back')
  );
});

test('a paid share', async ({ page }) => {
  const balances = { EUR: '100' };
  const payer = await createUser({ balances });
  await createTrip(payer);
  await payDinnerShare(await createUser({ balances }), payer);
  await openTransaction(page, payer, /Dinner.*euros/);
  await getButton(page, /^Trip/).waitFor();
  await captureScreen(page, 'transaction-detail-paid-share');
});

test('a queued receipt', async ({ page, context }) => {
  const user = await createUser();
  await openGroup(page, user, await createGroup(user, [await createUser()]));
  await page.route('**/receipt-files', (route) =>
    route.fulfill({ status: 500 })
  );
  await fillExpenseWithReceipt(page);
  await getButton(page, 'Save').click();
  await getText(page, 'Expense saved').waitFor();
  await getText(page, 'Expense saved').waitFor({ state: 'hidden' });
  await getButton(page, /^Taxi/).click();
  await getText(page, 'Uploading its receipt…').waitFor();
  await captureScreen(page, 'expense-detail-receipt-uploading');

  await context.setOffline(true);
  await getText(page, /^Its receipt is on this phone/).waitFor();
  await captureScreen(page, 'expense-detail-receipt-waiting');

  const json = { code: 'invalid_file', message: "We couldn't read that file." };
  await page.route('**/receipt-files', (route) =>
    route.fulfill({ status: 400, json })
  );
  await context.setOffline(false);
  await getText(page, json.message).waitFor({ timeout: 40_000 });
  await captureScreen(page, 'expense-detail-receipt-rejected');
  await page.reload();
  await getText(page, json.message).waitFor();
  await captureScreen(page, 'home-receipt-rejected');
});

test('an expense with a receipt', async ({ page }) => {
  const user = await createUser();
  await openGroup(page, user, await createGroup(user, [await createUser()]));
  await fillExpenseWithReceipt(page);
  await captureScreen(page, 'expense-form-receipt');
  await getButton(page, 'Save').click();
  await getText(page, 'Expense saved').waitFor();
  await getText(page, 'Expense saved').waitFor({ state: 'hidden' });
  await getButton(page, /^Taxi/).click();
  await getButton(page, '1 receipt').waitFor();
  await captureScreen(page, 'expense-detail-receipt');
});
