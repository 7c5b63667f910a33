import { expect, test } from '@playwright/test';
import { getButton, getField, getText, openAppAsNewUser } from './support/app';
import {
  BANK_PAYEE,
  chooseRecipient,
  fillBankAccount,
} from './support/payments';
import { callApi, createUser } from './support/server';
import { confirmWithPassword } from './support/stepUp';

let sender;

test.beforeEach(async ({ page }) => {
  sender = await openAppAsNewUser(page, {
    balances: { AUD: '100', EUR: '50' },
  });
});

test('a first send to an app user takes the password and credits them', async ({
  page,
}) => {
  const recipient = await createUser({ legalName: "Jack O'Brien" });
  await getButton(page, 'Send').click();
  await chooseRecipient(page, recipient.mobile);
  await getButton(page, 'You send currency: AUD').click();
  await getButton(page, /^EUR/).click();
  await getField(page, 'You send').fill('12,50');
  await getButton(page, 'Review').click();

  await getButton(page, 'Send €12.50').click();
  await confirmWithPassword(page, sender);

  await expect(getText(page, 'Sent to Jack O.')).toBeVisible();
  expect(await callApi(recipient, 'GET', '/wallets')).toContainEqual(
    expect.objectContaining({ currency: 'EUR', balance: '12.50' })
  );
});

test.describe('a send to a new bank account', () => {
  test.beforeEach(async ({ page }) => {
    await getButton(page, 'Send').click();
    await getButton(page, /^New bank account/).click();
    await fillBankAccount(page);
    await getButton(page, 'Save payee').click();
    await getField(page, 'You send').fill('40');
    await getButton(page, 'Review').click();
  });

  test('warns that banks do not match account names', async ({ page }) => {
    await expect(
      getText(page, /Banks don't match account names/)
    ).toBeVisible();
  });

  test('ends on a pending receipt', async ({ page }) => {
    await getButton(page, 'Send $40.00').click();
    await confirmWithPassword(page, sender);

    await expect(getText(page, 'On its way to Harbour Hostel')).toBeVisible();
  });

  test('shows the account in its transaction', async ({ page }) => {
    await getButton(page, 'Send $40.00').click();
    await confirmWithPassword(page, sender);
    await getButton(page, 'Done').click();

    await getButton(page, /^Harbour Hostel/).click();

    await expect(getText(page, '062-000')).toBeVisible();
    await expect(getText(page, BANK_PAYEE.accountNumber)).toBeVisible();
  });
});

test('an app user can be saved as a payee', async ({ page }) => {
  const recipient = await createUser({ legalName: 'Priya Sharma' });
  await getButton(page, 'Send').click();
  await getButton(page, /^Add a payee/).click();

  await getField(page, 'Mobile number').fill(recipient.mobile);
  await getButton(page, 'Save payee').click();

  await expect(getButton(page, /^Priya S\./)).toBeVisible();
});

test('a removed payee leaves the list', async ({ page }) => {
  await callApi(sender, 'POST', '/payees', BANK_PAYEE);
  await getButton(page, 'Send').click();
  await getButton(page, 'Manage: Saved').click();

  await getButton(page, 'Remove Harbour Hostel').click();
  await getButton(page, 'Remove').click();

  await expect(getText(page, 'No payees yet')).toBeVisible();
});

test('a form scrolls to its first error on every submission', async ({
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 360 });
  await getButton(page, 'Send').click();
  await getButton(page, /^New bank account/).click();
  await getButton(page, 'Save payee').click();
  await getText(page, 'Enter 4 to 9 digits').scrollIntoViewIfNeeded();
  await expect(getField(page, 'Account name')).not.toBeInViewport();

  await getButton(page, 'Save payee').click();

  await expect(getField(page, 'Account name')).toBeInViewport();
});
