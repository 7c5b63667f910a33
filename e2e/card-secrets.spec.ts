import { expect, test } from '@playwright/test';
import { getButton, getText, openAppAsNewUser, openTab } from './support/app';
import {
  PIN,
  activateCard,
  getIssuedCard,
  openCardTab,
  orderPhysicalCard,
  revealCard,
} from './support/cards';
import { CARD_NUMBERS, CVV, submitPaymentSheet } from './support/loads';
import { enableBiometrics } from './support/signIn';

async function readRevealedDigits(page, label) {
  const text = await getButton(page, new RegExp(`^${label}`)).innerText();
  return text.replace(/\D/g, '');
}

/** Returns the preview's keychain and cache as one string. */
function readStorage(page) {
  return page.evaluate(() => Object.entries(localStorage).flat().join('\n'));
}

test('the password reveals the card number', async ({ page }) => {
  const user = await openCardTab(page);
  const { last4 } = await getIssuedCard(user, 'virtual');

  await revealCard(page, user);

  expect(await readRevealedDigits(page, 'Card number')).toMatch(
    new RegExp(`^\\d{12}${last4}$`)
  );
});

test('a biometric signature reveals the card with no password', async ({
  page,
}) => {
  await enableBiometrics(page, await openAppAsNewUser(page));
  await getButton(page, 'Back').click();
  await openTab(page, 'Card');

  await getButton(page, /^Show details/).click();

  expect(await readRevealedDigits(page, 'Card number')).toHaveLength(16);
});

test('storage contains no card number, CVV or PIN after a funding card, a reveal and an activation', async ({
  page,
}) => {
  const user = await openAppAsNewUser(page);
  await openTab(page, 'Profile');
  await getButton(page, /^Saved debit cards/).click();
  await getButton(page, /^Add a debit card/).click();
  await submitPaymentSheet(page, CARD_NUMBERS.approved);
  await expect(getText(page, 'Card added')).toBeVisible();
  await getButton(page, 'Back').click();

  await openTab(page, 'Card');
  await revealCard(page, user);
  const revealedNumber = await readRevealedDigits(page, 'Card number');
  const revealedCvv = await readRevealedDigits(page, 'CVV');
  const physicalCard = await orderPhysicalCard(page, user);
  await activateCard(page, physicalCard);

  // The cache is written after a delay, and `last4` appears in it only after activation.
  await expect
    .poll(() => readStorage(page))
    .toContain(`"last4":"${physicalCard.last4}"`);
  const storedText = (await readStorage(page)).replace(
    / |"last4":"\d{4}"/g,
    ''
  );
  // `shortSecrets` are matched with their quotes, because their digits also occur in ids.
  const shortSecrets = [CVV, revealedCvv, PIN].map((digits) => `"${digits}"`);
  for (const secret of [
    CARD_NUMBERS.approved,
    revealedNumber,
    ...shortSecrets,
  ]) {
    expect(storedText).not.toContain(secret);
  }
});
