import { expect, test } from '@playwright/test';
import { getButton, getField, getText, openAppAsNewUser } from './support/app';
import { avoidSydneyMidnight } from './support/dates';
import { reachRateTargets } from './support/rateTargets';
import { callApi } from './support/server';

async function openTargetForm(page) {
  const user = await openAppAsNewUser(page, { balances: { AUD: '100' } });
  await getButton(page, 'Swap').click();
  await getButton(page, 'Set a target').click();
  return user;
}

test.beforeEach(() => avoidSydneyMidnight());

test('a target swaps once, however often its rate is reached', async ({
  page,
}) => {
  const user = await openTargetForm(page);
  await page.getByRole('switch', { name: 'Swap for me' }).click();
  await getField(page, 'Amount to swap').fill('40');
  await getButton(page, 'Set target').click();
  await expect(getText(page, 'Swap $40.00 once')).toBeVisible();

  await reachRateTargets(user);
  await reachRateTargets(user);

  await expect(getText(page, 'Swapped $40.00 · Today')).toBeVisible();
  expect(await callApi(user, 'GET', '/wallets')).toContainEqual(
    expect.objectContaining({ currency: 'AUD', balance: '60.00' })
  );
});

test('a target can be cancelled', async ({ page }) => {
  await openTargetForm(page);
  await getButton(page, 'Set target').click();

  await getButton(page, /^Cancel the target/).click();
  await getButton(page, 'Cancel target').click();

  await expect(getText(page, 'Cancelled · Today')).toBeVisible();
});
