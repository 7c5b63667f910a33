// Sets up state through the real server's API and its dev endpoints.
import { randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';
import { getE2eEnvironment } from '../../dev/scripts/environment.js';

export const SERVER_URL = `http://localhost:${getE2eEnvironment().API_PORT}`;

export const PARIS_DINNER = {
  localAmount: '40.00',
  localCurrency: 'EUR',
  billingAmount: '66.00',
  merchant: { name: 'Chez Margot', city: 'Paris', country: 'FR', mcc: '5812' },
};

export async function callServer(method, path, body?, headers = {}) {
  const response = await fetch(SERVER_URL + path, {
    method,
    headers: { 'Content-Type': 'application/json', ...headers },
    body: JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.ok) {
    throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
  }
  return text ? JSON.parse(text) : undefined;
}

export function callApi(user, method, path, body?) {
  return callServer(method, `/api/v1${path}`, body, {
    'Authorization': `Bearer ${user.accessToken}`,
    'Idempotency-Key': randomUUID(),
  });
}

/** Creates a verified user. `fields` can set `balances`, `legalName`, `dob` and the like. */
export function createUser(fields = {}) {
  return callServer('POST', '/dev/users', fields);
}

/** Sends an issuer event, by default an in-store authorization of a dinner in Paris. */
export function sendCardEvent(user, event = {}) {
  return callServer('POST', '/dev/card-events', {
    id: randomUUID(),
    type: 'authorization',
    cardRef: user.cardRef,
    authorizationRef: randomUUID(),
    paymentChannel: 'in_store',
    ...PARIS_DINNER,
    ...event,
  });
}

/** Authorizes and captures a purchase, and returns its `authorizationRef`. */
export async function payWithCard(user, purchase = {}) {
  const authorizationRef = randomUUID();
  await sendCardEvent(user, { ...purchase, authorizationRef });
  await sendCardEvent(user, {
    ...purchase,
    authorizationRef,
    type: 'capture',
    isFinal: true,
  });
  return authorizationRef;
}

/** Returns the mail or SMS sent to `recipient`, newest first. */
export function readInbox(recipient) {
  return callServer(
    'GET',
    `/dev/inbox?recipient=${encodeURIComponent(recipient)}`
  );
}

/** Runs `requestCode`, and returns the one-time code that it sends to `recipient`. */
export async function receiveCode(recipient, requestCode) {
  const listCodes = async () => {
    const messages = await readInbox(recipient);
    return messages.flatMap(({ body }) => body.match(/\b\d{6}\b/) ?? []);
  };
  const previousCount = (await listCodes()).length;
  await requestCode();
  await expect
    .poll(async () => (await listCodes()).length)
    .toBeGreaterThan(previousCount);
  return (await listCodes())[0];
}
