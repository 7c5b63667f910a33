import { expect, test } from '@playwright/test';
import { getButton, getText, openAppAsNewUser } from './support/app';
import { avoidSydneyMidnight } from './support/dates';
import { restartOffline } from './support/offline';
import { payWithCard } from './support/server';

test('acceptance 11: offline, Home shows cached balances and disables Load', async ({
  page,
}) => {
  await avoidSydneyMidnight();
  await openAppAsNewUser(page, { balances: { AUD: '100' } });

  await restartOffline(page, ['totalBalance', 'wallets']);

  await expect(
    getText(page, /You're offline\. Last updated \d+:\d\d/)
  ).toBeVisible();
  await expect(getButton(page, /^AUD/)).toContainText('$100.00');
  await expect(getButton(page, 'Load')).toBeDisabled();
});

test('a purchase abroad appears on Home with its cash back', async ({
  page,
}) => {
  const user = await openAppAsNewUser(page, { balances: { EUR: '100' } });
  await expect(getButton(page, /^EUR/)).toBeVisible();

  await payWithCard(user);

  await expect(getButton(page, /^Chez Margot/)).toContainText(
    'Paris · +$1.32 back−€40.00$66.00'
  );
});

test("a new user's Home opens the 21 wallets", async ({ page }) => {
  await openAppAsNewUser(page);

  await getButton(page, /^21 wallets/).click();

  await expect(getButton(page, /^[A-Z]{3} /)).toHaveCount(21);
});
