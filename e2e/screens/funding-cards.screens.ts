import { expect, test } from '@playwright/test';
import { getButton, getText, openAppAsNewUser } from '../support/app';
import { CARD_NUMBERS, submitPaymentSheet } from '../support/loads';
import { captureReadStates, openProfileLink } from '../support/profile';
import { captureScreen } from '../support/screenshots';

async function openFundingCards(page) {
  await openAppAsNewUser(page);
  await openProfileLink(page, 'Saved debit cards');
}

test('adding a funding card', async ({ page, context }) => {
  await openFundingCards(page);
  await getButton(page, 'Add a debit card').click();
  await captureScreen(page, 'funding-cards-sheet');
  await getButton(page, 'Save card').click();
  await captureScreen(page, 'funding-cards-sheet-incomplete');
  await submitPaymentSheet(page, CARD_NUMBERS.credit);
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'funding-cards-sheet-rejected');
  await submitPaymentSheet(page);
  await expect(getText(page, 'Mastercard debit')).toBeVisible();
  await captureScreen(page, 'funding-cards-full');
  await context.setOffline(true);
  await captureScreen(page, 'funding-cards-offline');
});

test('removing a funding card', async ({ page }) => {
  await openFundingCards(page);
  await getButton(page, /^Remove Visa debit/).click();
  await captureScreen(page, 'funding-cards-remove');
  await getButton(page, 'Remove card').click();
  await expect(getText(page, 'No debit cards yet')).toBeVisible();
  await captureScreen(page, 'funding-cards-empty');
});

test('funding cards loading and error', async ({ page }) => {
  await openAppAsNewUser(page);
  await captureReadStates(
    page,
    'Saved debit cards',
    '/funding-cards',
    'funding-cards'
  );
});
