import { test } from '@playwright/test';
import {
  getButton,
  getField,
  getText,
  openAppAsNewUser,
  openTab,
} from '../support/app';
import {
  TYPICAL_USER,
  captureScreen,
  failRequests,
} from '../support/screenshots';

test('rate charts', async ({ page, context }) => {
  await openAppAsNewUser(page, TYPICAL_USER);
  await getButton(page, 'Swap').click();
  await getField(page, 'You swap').fill('500');
  await getText(page, 'Rate held for').waitFor();
  await captureScreen(page, 'rates-on-swap');
  await page.getByRole('img', { name: /bought between/ }).hover();
  await page.mouse.down();
  await captureScreen(page, 'rates-touched');
  await page.mouse.up();
  await getButton(page, 'You get currency: EUR').click();
  await getButton(page, /^VND/).click();
  await getText(page, 'No chart yet').waitFor();
  await captureScreen(page, 'rates-no-history');

  await getButton(page, 'Close').click();
  await openTab(page, 'Wallets');
  await getButton(page, /^JPY/).click();
  await getText(page, 'Last 30 days').waitFor();
  await context.setOffline(true);
  await captureScreen(page, 'rates-on-wallet-offline');
  await context.setOffline(false);
  await getButton(page, 'Back').click();
  await failRequests(page, '/rates/history');
  await getButton(page, /^USD/).click();
  await getText(page, "The chart didn't load").waitFor();
  await captureScreen(page, 'rates-error');
});
