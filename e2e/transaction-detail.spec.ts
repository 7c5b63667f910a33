import { expect, test } from '@playwright/test';
import { getButton, getText, openApp } from './support/app';
import { BANGKOK_BAR_IN_AUD } from './support/purchases';
import {
  callApi,
  createUser,
  payWithCard,
  sendCardEvent,
} from './support/server';

const RESOLVED_MESSAGE = "That's sorted. You can pay again now.";

async function openTransaction(page, user, rowName) {
  await openApp(page, user);
  await getButton(page, rowName).click();
}

test('a purchase shows its wallet, rate and cash back', async ({ page }) => {
  const user = await createUser({ balances: { EUR: '100' } });
  await payWithCard(user);

  await openTransaction(page, user, /^Chez Margot/);

  await expect(getText(page, 'EUR wallet · €40.00')).toBeVisible();
  await expect(getText(page, '1 EUR = 1.6500 AUD')).toBeVisible();
  await expect(getButton(page, /^\$1\.32 cash back Pending/)).toBeVisible();
});

test('a refund opens its purchase', async ({ page }) => {
  const user = await createUser({ balances: { EUR: '100' } });
  const authorizationRef = await payWithCard(user);
  await sendCardEvent(user, { type: 'refund', authorizationRef });
  await openTransaction(page, user, /^Chez Margot Refund/);

  await getButton(page, /^See the purchase/).click();

  await expect(getText(page, 'Refunded')).toBeVisible();
});

test('unfreezing from a decline lets the card pay', async ({ page }) => {
  const user = await createUser({ balances: { EUR: '100' } });
  await callApi(user, 'POST', `/cards/${user.cardId}/freeze`);
  await sendCardEvent(user);
  await openTransaction(page, user, /^Chez Margot Declined/);

  await getButton(page, 'Unfreeze card').click();

  await expect(getText(page, RESOLVED_MESSAGE)).toBeVisible();
  expect(await sendCardEvent(user)).toMatchObject({ approved: true });
});

test('loading the shortfall from a decline lets the card pay', async ({
  page,
}) => {
  const user = await createUser({ balances: { AUD: '20' } });
  await sendCardEvent(user);
  await openTransaction(page, user, /^Chez Margot Declined/);

  await getButton(page, 'Load $46.00').click();
  await expect(
    page.getByRole('heading', { name: 'Load', exact: true })
  ).toBeVisible();
  await getButton(page, 'Load $46.00').click();
  await getButton(page, 'Done').click();

  await expect(getText(page, RESOLVED_MESSAGE)).toBeVisible();
  expect(await sendCardEvent(user)).toMatchObject({ approved: true });
});

test('"Allow once" lets a blocked charge in AUD through', async ({ page }) => {
  const user = await createUser({ balances: { AUD: '100' } });
  await callApi(user, 'PATCH', `/cards/${user.cardId}/controls`, {
    isDccBlocked: true,
  });
  await sendCardEvent(user, BANGKOK_BAR_IN_AUD);
  await openTransaction(page, user, /^Sky Bar Declined/);

  await getButton(page, 'Allow once').click();

  await expect(getText(page, RESOLVED_MESSAGE)).toBeVisible();
  expect(await sendCardEvent(user, BANGKOK_BAR_IN_AUD)).toMatchObject({
    approved: true,
  });
});
