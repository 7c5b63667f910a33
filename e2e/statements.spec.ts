import { readFile } from 'node:fs/promises';
import { expect, test } from '@playwright/test';
import Big from 'big.js';
import { addReceipt, addWorkNote } from './support/annotations';
import { getButton, getText, openApp } from './support/app';
import { openProfileLink } from './support/profile';
import { createUser, payWithCard, sendCardEvent } from './support/server';
import { openTransaction } from './support/transactions';
import { addPersonalExpense, createTrip } from './support/trips';

async function downloadFile(page) {
  const downloadEvent = page.waitForEvent('download');
  await getButton(page, 'Save or share').click();
  const download = await downloadEvent;
  return {
    fileName: download.suggestedFilename(),
    content: await readFile(await download.path(), 'utf8'),
  };
}

/** Parses a CSV file whose values contain no commas. */
function parseCsv(content) {
  const [columns, ...rows] = content
    .trim()
    .split('\r\n')
    .map((line) => line.replaceAll('"', '').split(','));
  return rows.map((values) =>
    Object.fromEntries(columns.map((column, index) => [column, values[index]]))
  );
}

test("a CSV's opening balance plus its lines equals its closing balance", async ({
  page,
}) => {
  const user = await createUser({ balances: { EUR: '200' } });
  const authorizationRef = await payWithCard(user);
  await sendCardEvent(user, {
    type: 'refund',
    authorizationRef,
    localAmount: '10.00',
    billingAmount: '16.50',
  });
  await sendCardEvent(user, { type: 'authorization' });
  await openApp(page, user);
  await openProfileLink(page, 'Statements');
  await page.getByRole('radio', { name: 'CSV' }).click();

  const { content } = await downloadFile(page);

  const [openingRow, ...lines] = parseCsv(content).filter(
    (row) => row.Wallet === 'EUR'
  );
  const closingRow = lines.pop();
  const computedBalance = lines.reduce(
    (balance, line) => balance.plus(line.Amount),
    Big(openingRow.Balance)
  );
  expect(computedBalance.toFixed(2)).toBe(closingRow.Balance);
  expect(closingRow.Balance).toBe('130.00');
});

test("a trip's statement downloads as a PDF named after it", async ({
  page,
}) => {
  const user = await createUser();
  const trip = await createTrip(user);
  await openApp(page, user);
  await getButton(page, /^France/).click();
  await getButton(page, /^Trip statement/).click();

  const { fileName, content } = await downloadFile(page);

  expect(fileName).toBe(`curlew-trip-france-${trip.startDate}.pdf`);
  expect(content).toMatch(/^%PDF/);
});

test("last financial year's statement is named after July to June", async ({
  page,
}) => {
  await openApp(page, await createUser());
  await openProfileLink(page, 'Statements');
  await getButton(page, 'By dates').click();
  await getButton(page, /Change$/).click();
  await getButton(page, 'Last financial year').click();

  const { fileName } = await downloadFile(page);

  expect(fileName).toMatch(
    /^curlew-statement-\d{4}-07-01-to-\d{4}-06-30\.pdf$/
  );
});

test('a Work export has only the tagged purchase, with its note', async ({
  page,
}) => {
  const user = await createUser({ balances: { EUR: '200' } });
  await payWithCard(user);
  await addPersonalExpense(user);
  await openTransaction(page, user, /^Chez Margot/);
  await addWorkNote(page, 'Client dinner');
  await getButton(page, 'Client dinner Work').waitFor();
  await page.goto('/');
  await openProfileLink(page, 'Export expenses');
  await page.getByRole('switch', { name: 'Work expenses only' }).click();
  await page.getByRole('radio', { name: 'CSV' }).click();

  const { content } = await downloadFile(page);

  expect(parseCsv(content)).toMatchObject([
    { Merchant: 'Chez Margot', Currency: 'EUR', Note: 'Client dinner' },
  ]);
});

test("a trip's expenses download as a PDF with their receipt", async ({
  page,
}) => {
  const user = await createUser({ balances: { EUR: '200' } });
  await createTrip(user);
  await payWithCard(user);
  await openTransaction(page, user, /^Chez Margot/);
  await getButton(page, 'Receipt').click();
  await addReceipt(page);
  await page.goto('/');
  await openProfileLink(page, 'Export expenses');
  await getButton(page, 'By trip').click();
  await expect(getText(page, '1 receipt')).toBeVisible();

  const { fileName, content } = await downloadFile(page);

  expect(fileName).toMatch(/^curlew-expenses-france-.*\.pdf$/);
  expect(content).toContain('/DCTDecode');
});

test("a trip's wrap-up exports that trip's expenses", async ({ page }) => {
  const user = await createUser();
  await createTrip(user);
  await addPersonalExpense(user);
  await openApp(page, user);
  await getButton(page, /^France/).click();
  await getButton(page, /^Wrap up/).click();
  await getButton(page, /^Export expenses/).click();

  const { fileName } = await downloadFile(page);

  expect(fileName).toMatch(/^curlew-expenses-france-/);
});
