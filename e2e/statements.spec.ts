import { readFile } from 'node:fs/promises';
import { expect, test } from '@playwright/test';
import Big from 'big.js';
import { getButton, openApp } from './support/app';
import { openProfileLink } from './support/profile';
import { createUser, payWithCard, sendCardEvent } from './support/server';
import { createTrip } from './support/trips';

async function downloadStatement(page) {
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

  const { content } = await downloadStatement(page);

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

  const { fileName, content } = await downloadStatement(page);

  expect(fileName).toBe(`curlew-trip-france-${trip.startDate}.pdf`);
  expect(content).toMatch(/^%PDF/);
});
