import { expect, test } from '@playwright/test';
import { getButton, getField, getText } from './support/app';
import { openBackOffice, resolveDispute } from './support/backOffice';
import { createUser, payWithCard, sendCardEvent } from './support/server';
import { openTransaction } from './support/transactions';

async function startReport(page, user) {
  await openTransaction(page, user, /^Chez Margot/);
  await getButton(page, 'Report a problem').click();
}

async function reportDuplicateCharge(page) {
  const user = await createUser({ balances: { EUR: '100' } });
  await payWithCard(user);
  await startReport(page, user);
  await getButton(page, /^What went wrong/).click();
  await getButton(page, 'I was charged twice').click();
  await getField(page, 'What happened?').fill('I also paid in cash.');
  await getButton(page, 'Send report').click();
  await expect(getText(page, "We're looking into this")).toBeVisible();
  return user;
}

test('a reported purchase is listed as under review', async ({ page }) => {
  await reportDuplicateCharge(page);

  await getButton(page, 'Back').click();

  await expect(getButton(page, /^Chez Margot Under review/)).toBeVisible();
});

test('a dispute that an operator upholds credits the wallet', async ({
  page,
  context,
}) => {
  const user = await reportDuplicateCharge(page);

  await resolveDispute(await openBackOffice(context), user, {
    actionLabel: 'Uphold and credit',
    note: 'The restaurant confirmed the cash payment.',
  });

  await expect(getText(page, 'We upheld your report')).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getButton(page, /^EUR/)).toContainText('€100.00');
});

test("a rejected dispute shows the operator's reason", async ({
  page,
  context,
}) => {
  const user = await reportDuplicateCharge(page);
  const note = 'The restaurant has no record of a cash payment.';

  await resolveDispute(await openBackOffice(context), user, {
    actionLabel: 'Reject',
    note,
  });

  await expect(getText(page, note)).toBeVisible();
});

test('reporting a pending hold leads to Help', async ({ page }) => {
  const user = await createUser({ balances: { EUR: '100' } });
  await sendCardEvent(user);
  await startReport(page, user);

  await getButton(page, 'Get help').click();

  await expect(
    page.getByRole('heading', { name: 'Help', exact: true })
  ).toBeVisible();
});
