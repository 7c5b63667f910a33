import { expect, test } from '@playwright/test';
import {
  addReceipt,
  addWorkNote,
  fillExpenseWithReceipt,
  RECEIPT_FILE,
} from './support/annotations';
import { getButton, getText } from './support/app';
import { createExpense, createGroup, openGroup } from './support/groups';
import { dropNextResponse } from './support/offline';
import { payDinnerShare } from './support/payments';
import { SYDNEY_DINNER } from './support/purchases';
import { createUser, payWithCard } from './support/server';
import { DOCUMENT_FILE, attachFile } from './support/students';
import { openTransaction } from './support/transactions';
import { createTrip } from './support/trips';

test.describe('a dinner in Paris', () => {
  test.beforeEach(async ({ page }) => {
    const user = await createUser({ balances: { EUR: '100' } });
    await payWithCard(user);
    await openTransaction(page, user, /^Chez Margot/);
  });

  test('takes a note and a Work tag', async ({ page }) => {
    await addWorkNote(page, 'Client dinner');

    await expect(getButton(page, 'Client dinner Work')).toBeVisible();
  });

  test('keeps its cash back in another category', async ({ page }) => {
    await getButton(page, 'Category: Food').click();
    await getButton(page, 'Other').click();

    await expect(getButton(page, 'Category: Other')).toBeVisible();
    await expect(getButton(page, /^\$1\.32 cash back/)).toBeVisible();
  });

  test('shows a receipt photo on its own screen', async ({ page }) => {
    await getButton(page, 'Receipt').click();
    await addReceipt(page);

    await getButton(page, /^Photo \d/).click();

    await expect(page.getByRole('img', { name: 'Receipt' })).toBeAttached();
  });

  test('exports a PDF receipt', async ({ page }) => {
    await getButton(page, 'Receipt').click();
    await addReceipt(page, DOCUMENT_FILE);
    const download = page.waitForEvent('download');

    await getButton(page, /^PDF/).click();

    expect((await download).suggestedFilename()).toMatch(/^receipt-\w+\.pdf$/);
  });

  test('has no receipt after its deletion', async ({ page }) => {
    await getButton(page, 'Receipt').click();
    await addReceipt(page);

    await getButton(page, 'Delete receipt 1').click();
    await getButton(page, 'Delete').click();

    await expect(getText(page, 'No receipts yet')).toBeVisible();
  });

  test('has one receipt after a lost response and a retry', async ({
    page,
  }) => {
    await getButton(page, 'Receipt').click();
    await dropNextResponse(page, '/transactions/*/receipt-files');
    await attachFile(page, 'Add a receipt: Camera', RECEIPT_FILE);

    await getButton(page, 'Retry').click();

    await getText(page, 'Receipt added').waitFor();
    await expect(getButton(page, /^Photo \d/)).toHaveCount(1);
  });
});

test('a dinner in Sydney says why it has no cash back', async ({ page }) => {
  const user = await createUser({ balances: { AUD: '100' } });
  await payWithCard(user, SYDNEY_DINNER);

  await openTransaction(page, user, /^Harbour Grill/);

  await expect(
    getButton(page, /^No cash back.*based in Australia/)
  ).toBeVisible();
});

test('a paid share moves out of its trip', async ({ page }) => {
  const balances = { EUR: '100' };
  const payer = await createUser({ balances });
  await createTrip(payer);
  await payDinnerShare(await createUser({ balances }), payer);
  await openTransaction(page, payer, /Dinner.*euros/);

  await getButton(page, 'Trip: France').click();
  await getButton(page, 'Not part of a trip').click();

  await expect(getButton(page, /^Trip: (?!France)/)).toBeVisible();
});

test('a receipt that is added offline reaches its expense', async ({
  page,
  context,
}) => {
  const user = await createUser();
  await openGroup(page, user, await createGroup(user, [await createUser()]));
  await getButton(page, 'Add').waitFor();
  await context.setOffline(true);
  await fillExpenseWithReceipt(page);
  await getButton(page, 'Save').click();
  await getText(page, 'Waiting to send, with its receipt').waitFor();

  await context.setOffline(false);
  await getText(page, 'Not sent yet').waitFor({ state: 'hidden' });
  await getButton(page, /^Taxi/).click();

  await expect(getButton(page, '1 receipt')).toBeVisible();
});

test("a member adds a private note to another's expense", async ({ page }) => {
  const [author, member] = [await createUser(), await createUser()];
  const group = await createGroup(author, [member]);
  await createExpense(author, group);
  await openGroup(page, member, group);
  await getButton(page, /^Izakaya/).click();

  await addWorkNote(page, 'Team dinner');

  await expect(getButton(page, 'Team dinner Work')).toBeVisible();
});
