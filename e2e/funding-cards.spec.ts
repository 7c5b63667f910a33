import { expect, test } from '@playwright/test';
import { getButton, getText, openAppAsNewUser } from './support/app';
import { CARD_NUMBERS, submitLoad, submitPaymentSheet } from './support/loads';
import { openProfileLink } from './support/profile';

async function openPaymentSheet(page) {
  await getButton(page, 'Load').click();
  await getButton(page, /Change$/).click();
  await getButton(page, 'Add a debit card').click();
}

test.beforeEach(({ page }) => openAppAsNewUser(page));

test('a card added in the payment sheet pays for the load', async ({
  page,
}) => {
  await openPaymentSheet(page);

  await submitPaymentSheet(page);
  await submitLoad(page, '50');

  await expect(getText(page, 'Mastercard debit •••• 8210')).toBeVisible();
});

test('a mistyped card number is reported beside its field', async ({
  page,
}) => {
  await openPaymentSheet(page);

  await submitPaymentSheet(page, '5200828282828211');

  await expect(getText(page, 'Check the card number.')).toBeVisible();
});

test('a credit card is rejected', async ({ page }) => {
  await openPaymentSheet(page);

  await submitPaymentSheet(page, CARD_NUMBERS.credit);

  await expect(page.getByRole('alert')).toContainText(
    "We can't accept credit cards"
  );
});

test('a removed card leaves the saved cards', async ({ page }) => {
  await openProfileLink(page, 'Saved debit cards');

  await getButton(page, /^Remove Visa debit/).click();
  await getButton(page, 'Remove card').click();

  await expect(getText(page, 'No debit cards yet')).toBeVisible();
});
