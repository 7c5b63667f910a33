import { expect, test } from '@playwright/test';
import { getButton, getField, getText, openTab } from './support/app';
import { avoidSydneyMidnight } from './support/dates';
import { openConnectedApp } from './support/liveUpdates';
import {
  CARD_NUMBERS,
  addFundingCard,
  submitPaymentSheet,
} from './support/loads';
import { openProfileLink } from './support/profile';
import { callApi } from './support/server';
import {
  LOW_BALANCE_USER,
  agreeToTerms,
  processLowBalance,
  setAutoTopUp,
  spendAud,
} from './support/topUps';

async function openAutoTopUp(page) {
  const user = await openConnectedApp(page, LOW_BALANCE_USER);
  await openProfileLink(page, 'Auto top-up');
  return user;
}

async function expectAudBalance(page, text) {
  await getButton(page, 'Back').click();
  await openTab(page, 'Home');
  await expect(getButton(page, /^AUD/).first()).toContainText(text);
}

test('a purchase starts the top-up that was set up in the app', async ({
  page,
}) => {
  const user = await openAutoTopUp(page);
  await getButton(page, 'Set up auto top-up').click();
  await agreeToTerms(page, user);
  await expect(
    getText(page, 'Add $200 when AUD falls below $50')
  ).toBeVisible();

  await spendAud(user, '60.00');

  await expectAudBalance(page, '$240.00');
  await expect(getButton(page, /^Auto top-up/)).toContainText('$200.00');
});

test('a user with no saved card adds one while setting up', async ({
  page,
}) => {
  const user = await openAutoTopUp(page);
  await callApi(user, 'DELETE', `/funding-cards/${user.fundingCardId}`);
  await getButton(page, 'Set up auto top-up').click();

  await getButton(page, /^Add a debit card/).click();
  await submitPaymentSheet(page);
  await agreeToTerms(page, user);

  await expect(getText(page, 'Mastercard debit •••• 8210')).toBeVisible();
});

test('an invalid amount is explained beside its field', async ({ page }) => {
  await openAutoTopUp(page);
  await getButton(page, 'Set up auto top-up').click();

  await getField(page, 'Daily maximum ($)').fill('100');
  await getButton(page, 'Agree and turn on').click();

  await expect(getText(page, /the amount of one top-up/)).toBeVisible();
});

test('a declined top-up pauses, and resumes with another card', async ({
  page,
}) => {
  const user = await openAutoTopUp(page);
  const card = await addFundingCard(user, CARD_NUMBERS.insufficientFunds);
  await setAutoTopUp(user, { fundingCardId: card.id });
  await spendAud(user, '60.00');
  await expect(getText(page, /^Your bank declined the last/)).toBeVisible();

  await getButton(page, 'Review and resume').click();
  await getButton(page, /9995/).click();
  await page.getByText('•••• 0193', { exact: true }).click();
  await agreeToTerms(page, user);
  await expect(getText(page, 'Auto top-up is on')).toBeVisible();
  await processLowBalance(user);

  await expectAudBalance(page, '$240.00');
});

test('the screen says when the daily maximum is used', async ({ page }) => {
  await avoidSydneyMidnight();
  const user = await openAutoTopUp(page);
  await setAutoTopUp(user);

  await spendAud(user, '60.00');

  await expect(getText(page, /over your \$200.00 daily/)).toBeVisible();
});

test('turning off needs no password', async ({ page }) => {
  await setAutoTopUp(await openAutoTopUp(page));

  await getButton(page, 'Turn off').click();
  await getButton(page, 'Turn it off').click();

  await expect(getButton(page, 'Set up auto top-up')).toBeVisible();
});

test('the low balance alert arrives when the balance crosses it', async ({
  page,
}) => {
  const user = await openAutoTopUp(page);
  await page.getByRole('switch', { name: /Low balance alert/ }).click();
  await getField(page, 'Alert me when AUD falls below ($)').fill('75');
  await getButton(page, 'Save alert').click();
  await expect(getText(page, 'Below $75')).toBeVisible();

  await spendAud(user, '30.00');

  await expect(getText(page, 'Your AUD balance is below $75.00')).toBeVisible();
});

test('the AUD wallet and Load lead to auto top-up', async ({ page }) => {
  await setAutoTopUp(await openConnectedApp(page, LOW_BALANCE_USER));

  await getButton(page, /^AUD/).click();
  await expect(getButton(page, /^Auto top-up/)).toContainText(
    '$200 when below $50'
  );
  await getButton(page, 'Load').click();
  await getButton(page, 'Auto top-up').click();

  await expect(getText(page, 'Auto top-up is on')).toBeVisible();
});
