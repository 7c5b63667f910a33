import { expect, test } from '@playwright/test';
import {
  getButton,
  getField,
  getText,
  openAppAsNewUser,
  openTab,
} from './support/app';
import { avoidSydneyMidnight } from './support/dates';
import { openConnectedApp } from './support/liveUpdates';
import {
  CARD_NUMBERS,
  addFundingCard,
  createPendingLoad,
  sendLoadEvent,
  submitDelayedLoad,
  submitLoad,
} from './support/loads';
import { callApi } from './support/server';

test('acceptance 2: a load of AUD 100 is free, credited and settled', async ({
  page,
}) => {
  await openAppAsNewUser(page);
  await getButton(page, 'Load').click();

  await submitLoad(page, '100');

  await expect(getText(page, 'Fee').locator('..')).toContainText('$0.00');
  await getButton(page, 'Done').click();
  await expect(getButton(page, /^AUD/)).toContainText('$100.00');
  await getButton(page, /^Load Visa/).click();
  await expect(getText(page, 'Settled')).toBeVisible();
});

test('acceptance 12: a declined card shows the reason and leaves the balance', async ({
  page,
}) => {
  const user = await openAppAsNewUser(page, { balances: { AUD: '40' } });
  await addFundingCard(user, CARD_NUMBERS.insufficientFunds);
  await getButton(page, 'Load').click();

  await submitLoad(page, '100');

  await expect(page.getByRole('alert')).toContainText(
    'Your bank declined this card'
  );
  await getButton(page, 'Close').click();
  await openTab(page, 'Wallets');
  await expect(getButton(page, /^AUD/)).toContainText('$40.00');
});

test('a load reduces what is left today', async ({ page }) => {
  await avoidSydneyMidnight();
  await openAppAsNewUser(page);
  await getButton(page, 'Load').click();
  await submitLoad(page, '250');
  await getButton(page, 'Done').click();

  await getButton(page, 'Load').click();

  await expect(getText(page, 'Fee $0.00 · $9,750 left today')).toBeVisible();
});

test('a delayed load is not charged after Home says that no money has moved', async ({
  page,
}) => {
  await openAppAsNewUser(page);
  await getButton(page, 'Load').click();
  const deliverFirstLoad = await submitDelayedLoad(page, '100');
  await page.reload();
  await expect(getText(page, /no money has moved/)).toBeVisible();
  await getButton(page, 'Load').click();
  await submitLoad(page, '100');
  await getButton(page, 'Done').click();

  const lateResponse = await deliverFirstLoad();

  expect((await lateResponse.json()).code).toBe('idempotency_key_cancelled');
  await page.reload();
  await expect(getButton(page, /^AUD/)).toContainText('$100.00');
});

test('Try again completes a load whose request was lost', async ({ page }) => {
  await openAppAsNewUser(page);
  await getButton(page, 'Load').click();
  await page.route('**/api/v1/loads', (route) => route.abort(), { times: 1 });
  await submitLoad(page, '100');

  await getButton(page, 'Try again').click();

  await expect(getText(page, 'New balance').locator('..')).toContainText(
    '$100.00'
  );
});

test('Load warns about a load that another device left pending', async ({
  page,
}) => {
  const user = await openConnectedApp(page);
  await getButton(page, 'Load').click();
  await expect(getText(page, /left today/)).toBeVisible();

  await createPendingLoad(user, '100');

  await expect(
    getText(page, 'Your $100.00 load is still pending')
  ).toBeVisible();
});

test('a swap that needs a load first keeps its amount and ends on Home', async ({
  page,
}) => {
  await openAppAsNewUser(page, { balances: { AUD: '100' } });
  await getButton(page, 'Swap').click();
  await getField(page, 'You swap').fill('150');
  await getButton(page, 'Load $50.00 first').click();
  await getButton(page, 'Load $50.00').click();

  await getButton(page, 'Continue').click();
  await expect(getField(page, 'You swap')).toHaveValue('150.00');
  await getButton(page, 'Confirm').click();
  await getButton(page, 'Done').click();

  await expect(getButton(page, /^AUD to EUR/)).toContainText('150.00');
});

test('a chargeback debits the wallet, and its reversal credits it', async ({
  page,
}) => {
  const user = await openConnectedApp(page);
  await callApi(user, 'POST', '/loads', {
    amount: '100',
    fundingCardId: user.fundingCardId,
  });

  await sendLoadEvent(user, 'chargeback_debited', '60');
  await expect(getButton(page, /^AUD/)).toContainText('$40.00');
  await sendLoadEvent(user, 'chargeback_reversed', '60');

  await expect(getButton(page, /^Chargeback reversed/)).toBeVisible();
  await expect(getButton(page, /^AUD/)).toContainText('$100.00');
});
