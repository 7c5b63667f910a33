import { expect, test } from '@playwright/test';
import { getButton, getText } from './support/app';
import { openCardTab, saveDailyLimit, toggleControl } from './support/cards';
import { BANGKOK_BAR_IN_AUD, updateCardControls } from './support/purchases';
import { sendCardEvent } from './support/server';

async function openControls(page, userFields?) {
  const user = await openCardTab(page, userFields);
  await getButton(page, /^Card controls/).click();
  return user;
}

test('switching Online off declines an online payment', async ({ page }) => {
  const user = await openControls(page);

  await toggleControl(page, 'Online');

  expect(await sendCardEvent(user, { paymentChannel: 'online' })).toMatchObject(
    { declineReason: 'online_disabled' }
  );
});

test('a payment above the daily limit is declined', async ({ page }) => {
  const user = await openControls(page);

  await getButton(page, /^Daily limit/).click();
  await saveDailyLimit(page, '65,99');
  await expect(getText(page, '$65.99')).toBeVisible();

  expect(await sendCardEvent(user)).toMatchObject({
    declineReason: 'daily_limit_exceeded',
  });
});

test('a payment lowers what is left of the daily limit', async ({ page }) => {
  const user = await openControls(page);
  await updateCardControls(user, { dailyLimitAUD: '100' });

  await sendCardEvent(user);

  await expect(getText(page, '$34.00 left today')).toBeVisible();
});

test('the DCC block declines an AUD charge abroad', async ({ page }) => {
  const user = await openControls(page);

  await toggleControl(page, 'Block AUD charges overseas');

  expect(await sendCardEvent(user, BANGKOK_BAR_IN_AUD)).toMatchObject({
    declineReason: 'dcc_blocked',
  });
});

test('"Allow once" lets exactly one AUD charge pass the DCC block', async ({
  page,
}) => {
  const user = await openControls(page);
  await toggleControl(page, 'Block AUD charges overseas');

  await getButton(page, 'Allow once').click();
  await expect(
    getText(page, 'Your next AUD charge will go through')
  ).toBeVisible();

  expect(await sendCardEvent(user, BANGKOK_BAR_IN_AUD)).toMatchObject({
    approved: true,
  });
  expect(await sendCardEvent(user, BANGKOK_BAR_IN_AUD)).toMatchObject({
    declineReason: 'dcc_blocked',
  });
  await expect(getButton(page, 'Allow once')).toBeVisible();
});

test('a purchase paid with "Use my other wallets" shows its swap', async ({
  page,
}) => {
  const user = await openControls(page, { balances: { USD: '200' } });
  await toggleControl(page, 'Use my other wallets');
  await getButton(page, 'Back').click();

  await sendCardEvent(user);
  await getButton(page, /^Chez Margot/).click();

  await expect(getButton(page, /^US\$[\d.]+ to €40\.00/)).toBeVisible();
});
