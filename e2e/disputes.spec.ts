import { expect, test } from '@playwright/test';
import { getButton, getField, getText, openApp } from './support/app';
import { openBackOffice, resolveDispute } from './support/backOffice';
import { createUser, payWithCard, sendCardEvent } from './support/server';

async function startReport(page, user) {
  await openApp(page, user);
  await getButton(page, /^Chez Margot/).click();
  await getButton(page, 'Report a problem').click();
}

test('a dispute that an operator upholds credits the wallet', async ({
  page,
  context,
}) => {
  const user = await createUser({ balances: { EUR: '100' } });
  await payWithCard(user);
  await startReport(page, user);
  await getButton(page, /^What went wrong/).click();
  await getButton(page, 'I was charged twice').click();
  await getField(page, 'What happened?').fill('I also paid in cash.');
  await getButton(page, 'Send report').click();
  await expect(getText(page, "We're looking into this")).toBeVisible();

  await resolveDispute(await openBackOffice(context), user, {
    actionLabel: 'Uphold and credit',
    note: 'The restaurant confirmed the cash payment.',
  });

  await expect(getText(page, 'We upheld your report')).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getButton(page, /^EUR/)).toContainText('€100.00');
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
