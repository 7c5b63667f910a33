import { expect, test } from '@playwright/test';
import {
  getButton,
  getField,
  getText,
  openApp,
  openAppAsNewUser,
} from '../support/app';
import {
  BANK_PAYEE,
  chooseRecipient,
  fillBankAccount,
  sendMoney,
} from '../support/payments';
import {
  EXTREME_USER,
  TYPICAL_USER,
  captureScreen,
  failRequests,
  stallRequests,
} from '../support/screenshots';
import { callApi, createUser, sendCardEvent } from '../support/server';
import { confirmWithPassword } from '../support/stepUp';

test('send: recipients and payees', async ({ page, context }) => {
  const sender = await createUser(TYPICAL_USER);
  for (const legalName of [
    EXTREME_USER.legalName,
    'Priya Sharma',
    'Noah Kim',
  ]) {
    await sendMoney(sender, await createUser({ legalName }));
  }
  await callApi(sender, 'POST', '/payees', BANK_PAYEE);
  await openApp(page, sender);
  await getButton(page, 'Send').click();
  await getButton(page, /^Choose from contacts/).click();
  await expect(getButton(page, /^Harbour Hostel/)).toBeVisible();
  await captureScreen(page, 'send-recipients');
  await getButton(page, 'Manage: Saved').click();
  await captureScreen(page, 'send-payees');
  await getButton(page, 'Remove Harbour Hostel').click();
  await captureScreen(page, 'send-payees-remove');
  await getButton(page, 'Cancel').click();
  await getButton(page, 'Back').click();
  await chooseRecipient(page, '0491 571 266');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'send-recipients-unknown-number');
  await context.setOffline(true);
  await page.getByRole('searchbox').fill('Zed');
  await captureScreen(page, 'send-recipients-offline-no-match');
});

test('send: to an app user', async ({ page }) => {
  const recipient = await createUser({ legalName: "Jack O'Brien" });
  const sender = await openAppAsNewUser(page, EXTREME_USER);
  await getButton(page, 'Send').click();
  await chooseRecipient(page, recipient.mobile);
  await getField(page, 'You send').fill('5000.01');
  await expect(getText(page, 'Left to send today')).toBeVisible();
  await captureScreen(page, 'send-amount-above-cap');
  await getButton(page, 'You send currency: AUD').click();
  await getButton(page, /^IDR/).click();
  await getField(page, 'You send').fill('125,000,000');
  await getField(page, 'Reference (optional)').fill('Villa in Ubud');
  await captureScreen(page, 'send-amount-above-cap-foreign');
  await getField(page, 'You send').fill('850,000');
  await captureScreen(page, 'send-amount');
  await getButton(page, 'Review').click();
  await captureScreen(page, 'send-review');
  await getButton(page, /^Send Rp/).click();
  await confirmWithPassword(page, sender);
  await expect(getButton(page, 'Done')).toBeVisible();
  await captureScreen(page, 'send-receipt');
});

test('send: to a bank account', async ({ page }) => {
  const sender = await openAppAsNewUser(page, TYPICAL_USER);
  await page.evaluate(() =>
    localStorage.setItem('deniedPermissions', 'contacts')
  );
  await getButton(page, 'Send').click();
  await getButton(page, /^Choose from contacts/).click();
  await expect(getButton(page, /^Add a payee/)).toBeVisible();
  await captureScreen(page, 'send-recipients-empty-denied');
  await getButton(page, 'Manage: Saved').click();
  await captureScreen(page, 'send-payees-empty');
  await getButton(page, 'Back').click();
  await getButton(page, /^New bank account/).click();
  await page.getByRole('radio', { name: 'On Curlew' }).click();
  await getButton(page, 'Save payee').click();
  await captureScreen(page, 'send-add-payee-invalid');
  await page.getByRole('radio', { name: 'Bank account' }).click();
  await fillBankAccount(page, EXTREME_USER.legalName);
  await captureScreen(page, 'send-add-payee-bank');
  await getButton(page, 'Save payee').click();
  await getField(page, 'You send').fill('2400');
  await captureScreen(page, 'send-amount-above-balance');
  await getField(page, 'You send').fill('240');
  await captureScreen(page, 'send-bank-amount');
  await getButton(page, 'Review').click();
  await captureScreen(page, 'send-bank-review');
  await getButton(page, 'Send $240.00').click();
  await confirmWithPassword(page, sender);
  await expect(getButton(page, 'Done')).toBeVisible();
  await captureScreen(page, 'send-bank-receipt');
});

test('send: a saved bank account, under another name', async ({ page }) => {
  const sender = await openAppAsNewUser(page, EXTREME_USER);
  const { id: payeeId } = await callApi(sender, 'POST', '/payees', BANK_PAYEE);
  await getButton(page, 'Send').click();
  await getButton(page, /^New bank account/).click();
  await fillBankAccount(page, 'Mum');
  await getButton(page, 'Save payee').click();
  await expect(getButton(page, 'Rename payee')).toBeVisible();
  await captureScreen(page, 'send-add-payee-rename');
  await getButton(page, 'Rename payee').click();
  await getField(page, 'You send').fill('3000');
  await getField(page, 'Reference (optional)').fill('Café');
  await captureScreen(page, 'send-bank-reference-invalid');
  await getField(page, 'Reference (optional)').fill('Cafe');
  await getButton(page, 'Review').click();
  await callApi(sender, 'POST', '/sends', {
    payeeId,
    currency: 'AUD',
    amount: '3000',
    stepUpProof: { password: sender.password },
  });
  await getButton(page, 'Send $3,000.00').click();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'send-review-rejected');
});

test('send: loading, then with a negative AUD wallet', async ({ page }) => {
  const recipient = await createUser();
  const sender = await createUser({ balances: { JPY: '5000' } });
  await sendCardEvent(sender, { type: 'capture', isFinal: true });
  await stallRequests(page, '/payees');
  await openApp(page, sender);
  await getButton(page, 'Send').click();
  await captureScreen(page, 'send-recipients-loading');
  await chooseRecipient(page, recipient.mobile);
  await expect(getText(page, 'Left to send today')).toBeVisible();
  await captureScreen(page, 'send-amount-negative-aud');
});

test('send: error', async ({ page }) => {
  await failRequests(page, '/payees');
  await openAppAsNewUser(page);
  await getButton(page, 'Send').click();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'send-recipients-error');
});

test('send: payees failing and loading again', async ({ page }) => {
  const sender = await createUser();
  await callApi(sender, 'POST', '/payees', BANK_PAYEE);
  await openApp(page, sender);
  await getButton(page, 'Send').click();
  // Send links to Payees only once the query has data, so only a refetch can fail there.
  await expect(getButton(page, 'Manage: Saved')).toBeVisible();
  await failRequests(page, '/payees');
  await getButton(page, 'Manage: Saved').click();
  await callApi(sender, 'POST', '/payees', { ...BANK_PAYEE, bsb: '062001' });
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'send-payees-refresh-failed');
  await stallRequests(page, '/payees');
  await getButton(page, 'Retry').click();
  await expect(getButton(page, 'Retry')).toBeDisabled();
  await captureScreen(page, 'send-payees-retrying');
});

test('send: an unknown outcome', async ({ page }) => {
  const recipient = await createUser();
  await openAppAsNewUser(page, TYPICAL_USER);
  await getButton(page, 'Send').click();
  await chooseRecipient(page, recipient.mobile);
  await getField(page, 'You send').fill('20');
  await getButton(page, 'Review').click();
  await failRequests(page, '/sends');
  await stallRequests(page, '/idempotency-keys');
  await getButton(page, 'Send $20.00').click();
  await expect(getText(page, /checking/i)).toBeVisible();
  await captureScreen(page, 'send-review-checking');
});
