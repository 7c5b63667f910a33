import { randomUUID } from 'node:crypto';
import { getButton } from './app';
import { callServer } from './server';
import { confirmWithPassword } from './stepUp';

/** Sets the preview's switches, before the app opens. */
export function configureWallet(page, wallet, behavior = 'add') {
  return page.addInitScript((items) => Object.assign(localStorage, items), {
    phoneWallet: wallet,
    walletBehavior: behavior,
  });
}

/** Reports a token, by default an active one on an iPhone, and returns its `tokenRef`. */
export async function reportToken({ cardRef }, fields = {}) {
  const token = {
    tokenRef: randomUUID(),
    cardRef,
    state: 'active',
    occurredAt: new Date().toISOString(),
    wallet: 'apple',
    deviceName: 'iPhone 16',
    deviceType: 'phone',
    ...fields,
  };
  await callServer('POST', '/dev/card-tokens', token);
  return token.tokenRef;
}

export async function addToWallet(page, user, walletName = 'Apple Wallet') {
  await getButton(page, `Add to ${walletName}`).click();
  await confirmWithPassword(page, user);
}

export async function selectDeviceAction(page, deviceName, actionLabel) {
  await getButton(page, deviceName).click();
  await getButton(page, actionLabel).click();
}
