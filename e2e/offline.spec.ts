import { expect, test } from '@playwright/test';
import { getButton, getField, openTab } from './support/app';
import { openConnectedApp } from './support/liveUpdates';
import { restartOffline } from './support/offline';
import { sendCardEvent } from './support/server';

test('after a purchase and an offline restart, its wallet has the row and the hold', async ({
  page,
}) => {
  const user = await openConnectedApp(page, { balances: { EUR: '100' } });
  await sendCardEvent(user);
  await page.waitForFunction(() =>
    Object.values(localStorage).join().includes('Chez Margot')
  );

  await restartOffline(page, ['holds']);
  await openTab(page, 'Wallets');
  await getButton(page, /^EUR/).click();

  await expect(getButton(page, /^Chez Margot/)).toHaveCount(2);
});

test('a swap shows on Home when the network is lost on its receipt', async ({
  page,
}) => {
  await openConnectedApp(page, { balances: { AUD: '100' } });
  await getButton(page, 'Swap').click();
  await getField(page, 'You swap').fill('40');
  await page.route('**/api/v1/**', (route) =>
    route.request().method() === 'GET' ? route.abort() : route.fallback()
  );
  const failedRefetch = page.waitForEvent('requestfailed', (request) =>
    request.url().includes('/home')
  );

  await getButton(page, 'Confirm').click();
  await getButton(page, 'Done').click();
  await failedRefetch;

  await expect(getButton(page, /^AUD/).first()).toContainText('$60.00');
  await expect(getButton(page, /^AUD to EUR/)).toBeVisible();
  await getButton(page, /^EUR/).first().click();
  await expect(getButton(page, /^AUD to EUR/).last()).toBeVisible();
});
