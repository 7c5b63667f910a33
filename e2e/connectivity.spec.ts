import { expect, test } from '@playwright/test';
import { getButton, getText, openAppAsNewUser } from './support/app';
import { restartOffline } from './support/offline';
import { stallRequests } from './support/screenshots';

test('a start that gets no response is offline within 8 seconds, until a probe succeeds', async ({
  page,
}) => {
  await openAppAsNewUser(page, { balances: { AUD: '100' } });
  await restartOffline(page, ['currentUser', 'wallets', 'totalBalance']);
  await stallRequests(page, '/');

  await page.reload();

  await expect(getButton(page, 'Load')).toBeVisible();
  await expect(getText(page, /^You're offline/)).toBeVisible({
    timeout: 8_000,
  });
  await expect(getButton(page, 'Load')).toBeDisabled();
  await page.route('**/api/v1/**', (route) => route.continue());
  await expect(getButton(page, 'Load')).toBeEnabled();
});
