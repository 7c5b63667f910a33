import { expect, test } from '@playwright/test';
import { getButton } from './support/app';
import { openConnectedApp } from './support/liveUpdates';
import { callApi, payWithCard } from './support/server';

test('a purchase appears on Home with no refresh', async ({ page }) => {
  const user = await openConnectedApp(page, { balances: { AUD: '200' } });

  await payWithCard(user);

  await expect(getButton(page, /^Chez Margot/)).toContainText('+$1.32 back');
});

test('a login that ends on the server is signed out at once', async ({
  page,
}) => {
  const user = await openConnectedApp(page);

  await callApi(user, 'POST', '/auth/signout');

  await expect(getButton(page, 'Create account')).toBeVisible();
});
