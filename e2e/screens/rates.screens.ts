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
  await getText(page, "Can't show the chart").waitFor();
  await captureScreen(page, 'rates-error');
  await getButton(page, 'Top up').click();
  await getButton(page, 'Retry').waitFor();
  await captureScreen(page, 'rates-error-on-swap');
});
