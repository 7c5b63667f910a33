import { expect, test } from '@playwright/test';
import { getButton, getField, getText } from './support/app';
import { saveDailyLimit, toggleControl } from './support/cards';
import { BANGKOK_BAR_IN_AUD, updateCardControls } from './support/purchases';
import {
  callApi,
  createUser,
  payWithCard,
  sendCardEvent,
} from './support/server';
import { openTransaction } from './support/transactions';

const RESOLVED_MESSAGE = "That's sorted. You can pay again now.";

async function loadShortfall(page, amountText) {
  await getButton(page, `Load ${amountText}`).click();
  await page.getByRole('heading', { name: 'Load', exact: true }).waitFor();
  await getButton(page, `Load ${amountText}`).click();
  await getButton(page, 'Continue').click();
}

test.describe('a EUR 40 dinner', () => {
  test.beforeEach(async ({ page }) => {
    const user = await createUser({ balances: { EUR: '100' } });
    await payWithCard(user);
    await openTransaction(page, user, /^Chez Margot/);
  });

  test('shows how it was paid', async ({ page }) => {
    await expect(getText(page, 'EUR wallet · €40.00')).toBeVisible();
    await expect(getText(page, '1 EUR = 1.6500 AUD')).toBeVisible();
  });

  test('shows its pending cash back', async ({ page }) => {
    await expect(getButton(page, /^\$1\.32 cash back Pending/)).toBeVisible();
  });

  test('fills the form that "Split this" opens', async ({ page }) => {
    await getButton(page, /^Split this/).click();

    await expect(getField(page, 'Bill total')).toHaveValue('40.00');
    await expect(getButton(page, 'Bill total currency: EUR')).toBeVisible();
    await expect(getField(page, "What's it for?")).toHaveValue('Chez Margot');
  });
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

test('after unfreezing, a decline asks for the funds that are still missing', async ({
  page,
}) => {
  const user = await createUser({ balances: { AUD: '20' } });
  await callApi(user, 'POST', `/cards/${user.cardId}/freeze`);
  await sendCardEvent(user);
  await openTransaction(page, user, /^Chez Margot Declined/);

  await getButton(page, 'Unfreeze card').click();

  await expect(getButton(page, 'Load $46.00')).toBeVisible();
});

test('raising the daily limit from a decline lets the card pay', async ({
  page,
}) => {
  const user = await createUser({ balances: { EUR: '100' } });
  await updateCardControls(user, { dailyLimitAUD: '50' });
  await sendCardEvent(user);
  await openTransaction(page, user, /^Chez Margot Declined/);

  await getButton(page, 'Change daily limit').click();
  await saveDailyLimit(page, '66');

  await expect(getText(page, RESOLVED_MESSAGE)).toBeVisible();
  expect(await sendCardEvent(user)).toMatchObject({ approved: true });
});

test('"Use my other wallets" on a decline lets the card pay', async ({
  page,
}) => {
  const user = await createUser({ balances: { JPY: '50000' } });
  await sendCardEvent(user);
  await openTransaction(page, user, /^Chez Margot Declined/);

  await toggleControl(page, 'Use my other wallets');

  await expect(getText(page, RESOLVED_MESSAGE)).toBeVisible();
  expect(await sendCardEvent(user)).toMatchObject({ approved: true });
});

test('loading the shortfall from a decline lets the card pay', async ({
  page,
}) => {
  const user = await createUser({ balances: { AUD: '20' } });
  await sendCardEvent(user);
  await openTransaction(page, user, /^Chez Margot Declined/);

  await loadShortfall(page, '$46.00');

  await expect(getText(page, RESOLVED_MESSAGE)).toBeVisible();
  expect(await sendCardEvent(user)).toMatchObject({ approved: true });
});

test('with "Use my other wallets", a decline asks only for what all wallets lack', async ({
  page,
}) => {
  const user = await createUser({ balances: { EUR: '20' } });
  await updateCardControls(user, { usesOtherWallets: true });
  await sendCardEvent(user);
  await openTransaction(page, user, /^Chez Margot Declined/);

  // EUR 20 at the fake feed's rate. The AUD wallet alone lacks $66.00.
  await loadShortfall(page, '$32.38');

  await expect(getText(page, RESOLVED_MESSAGE)).toBeVisible();
  expect(await sendCardEvent(user)).toMatchObject({ approved: true });
});

test('"Allow once" lets a blocked charge in AUD through', async ({ page }) => {
  const user = await createUser({ balances: { AUD: '100' } });
  await updateCardControls(user, { isDccBlocked: true });
  await sendCardEvent(user, BANGKOK_BAR_IN_AUD);
  await openTransaction(page, user, /^Sky Bar Declined/);

  await getButton(page, 'Allow once').click();

  await expect(getText(page, RESOLVED_MESSAGE)).toBeVisible();
  expect(await sendCardEvent(user, BANGKOK_BAR_IN_AUD)).toMatchObject({
    approved: true,
  });
});
