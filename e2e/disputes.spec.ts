import { expect, test } from '@playwright/test';
import { getButton, getText } from './support/app';
import { openBackOffice, runDisputeAction } from './support/backOffice';
import {
  BILL_FILE,
  fillOverchargeReport,
  sendIssuerOutcome,
  sendReport,
} from './support/disputes';
import { createUser, payWithCard, sendCardEvent } from './support/server';
import { attachFile } from './support/students';
import { openTransaction } from './support/transactions';

async function expectEuroBalance(page, balance) {
  await getButton(page, 'Back').click();
  await getButton(page, 'Back').click();
  await expect(getButton(page, /^EUR/)).toContainText(balance);
}

test('an overcharge that is filed and won returns only that part', async ({
  page,
  context,
}) => {
  const user = await createUser({ balances: { EUR: '100' } });
  await payWithCard(user);
  await openTransaction(page, user, /^Chez Margot/);
  await getButton(page, 'Report a problem').click();
  await fillOverchargeReport(page);
  await sendReport(page);

  const operatorPage = await openBackOffice(context);
  await runDisputeAction(operatorPage, user, {
    actionLabel: 'File with the issuer',
    note: 'The bill shows EUR 14.',
  });
  await expect(getText(page, 'Sent to the card network')).toBeVisible();
  await sendIssuerOutcome(operatorPage, user, 'Win');

  await expect(getText(page, 'Resolved in your favour')).toBeVisible();
  await expectEuroBalance(page, '€86.00');
});

test('an operator releases a hold after seeing the final bill', async ({
  page,
  context,
}) => {
  const user = await createUser({ balances: { EUR: '100' } });
  await sendCardEvent(user);
  await openTransaction(page, user, /^Chez Margot/);
  await getButton(page, 'Already paid? Send your bill').click();
  await attachFile(page, 'Final bill: Files', BILL_FILE);
  await expect(getButton(page, 'Remove bill.pdf')).toBeVisible();
  await sendReport(page, 'Send bill');

  await runDisputeAction(await openBackOffice(context), user, {
    actionLabel: 'Release the hold',
    note: 'Your bill is paid in full.',
  });

  await expect(getText(page, 'Resolved in your favour')).toBeVisible();
  await expectEuroBalance(page, '€100.00');
});
