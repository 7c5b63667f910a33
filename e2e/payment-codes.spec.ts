import { expect, test } from '@playwright/test';
import { getButton, getField, getText, openAppAsNewUser } from './support/app';
import { scanCode } from './support/payments';
import { decodeQrCode } from './support/qrCodes';
import { confirmWithPassword } from './support/stepUp';

test("scanning another user's code pays them the amount in it", async ({
  page,
  browser,
}) => {
  const recipientPage = await browser.newPage();
  await openAppAsNewUser(recipientPage, { legalName: 'Priya Sharma' });
  await getButton(recipientPage, 'Scan to pay').click();
  await getButton(recipientPage, 'My code').click();
  await getField(recipientPage, 'Amount (optional)').fill('18.40');
  const paymentCode = await decodeQrCode(
    recipientPage.getByRole('img', { name: 'Your payment code' })
  );
  await recipientPage.close();
  const payer = await openAppAsNewUser(page, { balances: { AUD: '100' } });

  await getButton(page, 'Scan to pay').click();
  await scanCode(page, paymentCode);
  await getButton(page, 'Review').click();
  await getButton(page, 'Send $18.40').click();
  await confirmWithPassword(page, payer);

  await expect(getText(page, 'Sent to Priya S.')).toBeVisible();
});
