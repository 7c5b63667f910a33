import { randomUUID } from 'node:crypto';
import { expect, test } from '@playwright/test';
import { getButton, getText, openAppAsNewUser, openTab } from './support/app';
import { openCardTab } from './support/cards';
import {
  addToWallet,
  configureWallet,
  reportToken,
  selectDeviceAction,
} from './support/phoneWallets';
import { callServer, receiveCode, sendCardEvent } from './support/server';
import { confirmWithPassword } from './support/stepUp';

for (const [wallet, walletName] of [
  ['apple', 'Apple Wallet'],
  ['google', 'Google Wallet'],
]) {
  test(`a new user adds the card to ${walletName} from Home`, async ({
    page,
  }) => {
    await configureWallet(page, wallet);
    const user = await openAppAsNewUser(page);

    await addToWallet(page, user, walletName);

    await expect(getText(page, `Added to ${walletName}`)).toBeVisible();
    await openTab(page, 'Card');
    await expect(getButton(page, /^Phone wallets/)).toContainText(
      'On 1 device'
    );
    await expect(getButton(page, `Add to ${walletName}`)).toBeHidden();
  });
}

test('a build with no entitlement guides the user through typing the card', async ({
  page,
}) => {
  await configureWallet(page, 'apple', 'unsupported');
  const user = await openCardTab(page);
  await getButton(page, 'Add to Apple Wallet').click();
  await expect(getText(page, 'Open Apple Wallet')).toBeVisible();
  const request = {
    id: randomUUID(),
    tokenRef: randomUUID(),
    cardRef: user.cardRef,
    wallet: 'apple',
  };

  expect(await callServer('POST', '/dev/card-token-requests', request)).toEqual(
    { decision: 'require_code' }
  );
  const code = await receiveCode(user.mobile, () =>
    callServer('POST', '/dev/card-token-codes', { ...request, code: '482913' })
  );
  expect(code).toBe('482913');
  await reportToken(user, { tokenRef: request.tokenRef });

  await expect(getText(page, 'Ready to tap and pay')).toBeVisible();
});

test('a device is suspended, resumed and removed', async ({ page }) => {
  const user = await openCardTab(page);
  const tokenRef = await reportToken(user);
  const isApproved = async () =>
    (await sendCardEvent(user, { tokenRef })).approved;
  await getButton(page, /^Phone wallets/).click();

  await selectDeviceAction(page, /^iPhone 16/, 'Suspend');
  await expect(getButton(page, /^iPhone 16/)).toContainText('Suspended');
  expect(await isApproved()).toBe(false);

  await selectDeviceAction(page, /^iPhone 16/, 'Resume');
  await confirmWithPassword(page, user);
  await expect(getButton(page, /^iPhone 16/)).toContainText('Active');
  expect(await isApproved()).toBe(true);

  await selectDeviceAction(page, /^iPhone 16/, 'Remove');
  await getButton(page, 'Remove card').click();
  await expect(getText(page, 'No devices yet')).toBeVisible();
  expect(await isApproved()).toBe(false);
});
