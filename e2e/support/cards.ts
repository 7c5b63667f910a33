import { randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';
import { getButton, getField, openAppAsNewUser, openTab } from './app';
import { callApi, callServer } from './server';
import { confirmWithPassword } from './stepUp';

export const PIN = '7391';
export const TRACKING_NUMBER = 'CW204188371AU';

export async function openCardTab(
  page,
  userFields = { balances: { AUD: '200' } }
) {
  const user = await openAppAsNewUser(page, userFields);
  await openTab(page, 'Card');
  return user;
}

/** Presses a control's switch, and waits until the server has saved it. */
export async function toggleControl(page, name) {
  const response = page.waitForResponse('**/controls');
  await page.getByRole('switch', { name }).click();
  await response;
}

export async function saveDailyLimit(page, limitText) {
  await getField(page, 'Limit in AUD').fill(limitText);
  await getButton(page, 'Save limit').click();
}

export async function revealCard(page, user) {
  await getButton(page, /^Show details/).click();
  await confirmWithPassword(page, user);
  await expect(getButton(page, 'Hide card details')).toBeVisible();
}

/** Waits until the issuer has created the user's card of `type`, and returns `{cardRef, last4}`. */
export async function getIssuedCard(user, type) {
  const cards = await callApi(user, 'GET', '/cards');
  const { id } = cards.find((card) => card.type === type);
  const fetchCard = () => callServer('GET', `/dev/cards/${id}`);
  await expect.poll(async () => (await fetchCard()).cardRef).not.toBe('');
  return fetchCard();
}

export async function orderPhysicalCard(page, user) {
  await getButton(page, 'Order physical card').click();
  await getButton(page, 'Order card').click();
  await confirmWithPassword(page, user);
  await expect(getButton(page, 'Activate card')).toBeVisible();
  return getIssuedCard(user, 'physical');
}

export function sendDeliveryStatus({ cardRef }, status) {
  return callServer('POST', '/dev/card-deliveries', {
    cardRef,
    status,
    occurredAt: new Date().toISOString(),
    trackingNumber: TRACKING_NUMBER,
  });
}

export async function enterPin(page, pin) {
  await getField(page, 'New PIN').fill(pin);
  await getField(page, 'Confirm PIN').fill(pin);
}

export async function activateCard(page, { last4 }) {
  await getButton(page, 'Activate card').click();
  await getField(page, 'Last 4 digits').fill(last4);
  await enterPin(page, PIN);
  await getButton(page, 'Activate').click();
  await expect(getButton(page, /^Change PIN/)).toBeVisible();
}

export async function startCardReport(page, reasonLabel) {
  await getButton(page, /^Secure your card/).click();
  await getButton(page, reasonLabel).click();
  await getButton(page, /continue$/i).click();
}

export async function replaceVirtualCard(page, reasonLabel) {
  await startCardReport(page, reasonLabel);
  await getButton(page, 'Replace card').click();
  await getButton(page, 'Cancel card').click();
  await getButton(page, 'Done').click();
}

export function checkPayment(page, name) {
  return page.getByRole('checkbox', { name }).click();
}

export async function fillHotelAddress(page) {
  await getButton(page, 'Overseas').click();
  await getButton(page, /^Country/).click();
  await page.getByRole('searchbox').fill('Japan');
  await getButton(page, 'Japan').click();
  await getButton(page, 'Japan').waitFor({ state: 'hidden' });
  await getField(page, 'Hotel or host').fill('Sakura Ryokan');
  await getField(page, 'Street address').fill('2-6-2 Iriya, Taitō');
  await getField(page, 'City').fill('Tokyo');
}

/** Sends a 3-D Secure challenge, by default for a EUR 89 rail ticket. */
export function sendChallenge({ cardRef }, challenge = {}) {
  return callServer('POST', '/dev/card-challenges', {
    challengeRef: randomUUID(),
    cardRef,
    merchant: { name: 'Continental Rail' },
    localAmount: '89.00',
    localCurrency: 'EUR',
    billingAmount: '146.85',
    ...challenge,
  });
}
