import { expect, test } from '@playwright/test';
import { getButton, getText, openApp } from './support/app';
import { avoidSydneyMidnight } from './support/dates';
import { SYDNEY_DINNER } from './support/purchases';
import { PARIS_DINNER, createUser, payWithCard } from './support/server';

async function openAppAfterPurchase(page, purchase) {
  const user = await createUser({ balances: { AUD: '200' } });
  await payWithCard(user, purchase);
  await openApp(page, user);
  await getText(page, purchase.merchant.name).waitFor();
}

test('acceptance 5: a EUR 40 dinner in France earns a pending AUD 1.32', async ({
  page,
}) => {
  await avoidSydneyMidnight();
  await openAppAfterPurchase(page, PARIS_DINNER);

  await getButton(page, '$1.32 cash back this month').click();

  await expect(getButton(page, /^Chez Margot Pending/)).toContainText('+$1.32');
});

test('acceptance 6: a domestic purchase earns no cash back', async ({
  page,
}) => {
  await openAppAfterPurchase(page, SYDNEY_DINNER);

  await getButton(page, 'Earn 2% cash back overseas').click();

  await expect(getText(page, 'No cash back yet')).toBeVisible();
});
