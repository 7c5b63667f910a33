import { test } from '@playwright/test';
import { getButton, getText, openAppAsNewUser, openTab } from '../support/app';
import { openCardTab, revealCard } from '../support/cards';
import {
  addToWallet,
  configureWallet,
  reportToken,
  selectDeviceAction,
} from '../support/phoneWallets';
import {
  EXTREME_USER,
  captureScreen,
  captureWebPage,
  failRequests,
  stallRequests,
} from '../support/screenshots';
import { SERVER_URL, callApi } from '../support/server';

test('adding a card', async ({ page }) => {
  await configureWallet(page, 'apple', 'cancelLate');
  const user = await openAppAsNewUser(page);
  const addButton = getButton(page, 'Add to Apple Wallet');
  await captureScreen(page, 'phone-wallets-home', addButton);
  await openTab(page, 'Card');
  await captureScreen(page, 'phone-wallets-card-tab');
  await addToWallet(page, user);
  const guideButton = getButton(page, 'Type it in instead');
  await captureScreen(page, 'phone-wallets-not-added', guideButton);
  await getButton(page, /^Phone wallets/).click();
  await captureScreen(page, 'phone-wallets-empty');
});

test('typing a card', async ({ page }) => {
  await configureWallet(page, 'google', 'unsupported');
  const user = await openCardTab(page, EXTREME_USER);
  await getButton(page, 'Add to Google Wallet').click();
  await captureScreen(page, 'phone-wallets-guide');
  await revealCard(page, user);
  await captureScreen(page, 'phone-wallets-guide-revealed');
  await reportToken(user, { wallet: 'google' });
  await getText(page, 'Ready to tap and pay').waitFor();
  await captureScreen(page, 'phone-wallets-guide-added');
});

test('devices', async ({ page, context }) => {
  const user = await openCardTab(page);
  await reportToken(user, { wallet: null, deviceName: '', state: 'suspended' });
  await reportToken(user, {
    deviceName: `${EXTREME_USER.legalName}’s Watch`,
    deviceType: 'watch',
  });
  await reportToken(user);
  await getButton(page, /^Phone wallets/).click();
  await selectDeviceAction(page, /^iPhone 16/, 'Suspend');
  await getText(page, 'Suspended').waitFor();
  await captureScreen(page, 'phone-wallets-devices');
  await getButton(page, /^Alexandria/).click();
  await captureScreen(page, 'phone-wallets-actions');
  await getButton(page, 'Remove').click();
  await getButton(page, 'Remove card').waitFor();
  await captureScreen(page, 'phone-wallets-removal');
  await getButton(page, 'Cancel').click();
  await callApi(user, 'POST', `/cards/${user.cardId}/freeze`);
  await getText(page, 'This card is frozen').waitFor();
  await context.setOffline(true);
  await captureScreen(page, 'phone-wallets-frozen-offline');
  await context.setOffline(false);
  await page.goto(`${SERVER_URL}/dev/?email=${encodeURIComponent(user.email)}`);
  await captureWebPage(page, 'console-phone-wallets', 1280);
});

test('devices that have not loaded', async ({ page }) => {
  await stallRequests(page, '/cards/');
  await openCardTab(page);
  await getButton(page, /^Phone wallets/).click();
  await captureScreen(page, 'phone-wallets-loading');
  await failRequests(page, '/cards/');
  await page.reload();
  await openTab(page, 'Card');
  await getButton(page, /^Phone wallets/).click();
  await getButton(page, 'Retry').waitFor();
  await captureScreen(page, 'phone-wallets-error');
});
