import { expect, test } from '@playwright/test';
import { openBackOffice, performAction } from './support/backOffice';
import { openMismatchQueue, plantMismatch } from './support/reconciliation';

test('an operator finds and closes a line that is not in the ledger', async ({
  page,
  context,
}) => {
  await plantMismatch(page, 'extra');
  const backOfficePage = await openBackOffice(context);
  const row = backOfficePage.getByRole('row', { name: /Not in the ledger/ });

  await openMismatchQueue(backOfficePage);
  await row.getByRole('link').click();
  await expect(
    backOfficePage.getByText('Curlew has AUD 12.34 more than expected')
  ).toBeVisible();
  await performAction(backOfficePage, {
    actionLabel: 'Close mismatch',
    note: 'The issuer refunded a scheme fee.',
  });

  await expect(row).toContainText('Closed by an operator');
});
