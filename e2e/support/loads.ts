import { expect } from '@playwright/test';
import { getButton, getField } from './app';
import { callApi, callServer } from './server';

/** Card numbers by their outcome at the server's fake funding processor. */
export const CARD_NUMBERS = {
  approved: '5200828282828210',
  insufficientFunds: '4000000000009995',
  timeoutAfterCharge: '4000000000000119',
  challenged: '4000000000003220',
  credit: '5555555555554444',
};
const EXPIRY = `12/${String(new Date().getFullYear() + 3).slice(-2)}`;
export const CVV = '123';

export function addFundingCard(user, number) {
  return callApi(user, 'POST', '/funding-cards', {
    number,
    expiry: EXPIRY,
    cvv: CVV,
  });
}

/** Creates a load that stays pending until the server retries its charge. */
export async function createPendingLoad(user, amount) {
  const card = await addFundingCard(user, CARD_NUMBERS.timeoutAfterCharge);
  const request = callApi(user, 'POST', '/loads', {
    amount,
    fundingCardId: card.id,
  });
  await expect(request).rejects.toThrow('action_in_progress');
}

/** Delivers the processor's event of `type` for the user's latest charge. */
export function sendLoadEvent(user, type, amount?) {
  return callServer('POST', `/dev/users/${user.id}/load-events`, {
    type,
    amount,
  });
}

export function getBankButton(page, name) {
  return page.frameLocator('iframe').getByRole('button', { name });
}

/** Submits a load from a card that needs 3-D Secure, and waits for the bank's page. */
export async function submitChallengedLoad(page, user, dollars) {
  await addFundingCard(user, CARD_NUMBERS.challenged);
  await getButton(page, 'Load').click();
  await expect(getButton(page, /3220/)).toBeVisible();
  await submitLoad(page, dollars);
  await expect(getBankButton(page, 'Approve payment')).toBeVisible();
}

export async function submitPaymentSheet(page, number = CARD_NUMBERS.approved) {
  await getField(page, 'Card number').fill(number);
  await getField(page, 'Expiry').fill(EXPIRY);
  await getField(page, 'Security code').fill(CVV);
  await getButton(page, 'Save card').click();
}

/** Types whole `dollars` on the Load screen's keypad, and confirms them. */
export async function submitLoad(page, dollars) {
  for (const digit of dollars) {
    await getButton(page, digit).click();
  }
  await getButton(page, /^Load \$/).click();
}

/** Submits a load whose request stalls, and returns a function that delivers it to the server late. */
export async function submitDelayedLoad(page, dollars) {
  await page.route('**/api/v1/loads', () => {}, { times: 1 });
  const requestPromise = page.waitForRequest('**/api/v1/loads');
  await submitLoad(page, dollars);
  const request = await requestPromise;
  return () => page.request.fetch(request);
}
