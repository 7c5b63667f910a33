import { expect, test } from '@playwright/test';
import { getButton, getField, getText, openApp, openTab } from '../support/app';
import { createUserWithNewCardLoad, sendMoney } from '../support/payments';
import {
  EXTREME_USER,
  TYPICAL_USER,
  captureScreen,
  failRequests,
  stallRequests,
} from '../support/screenshots';
import { createUser, sendCardEvent } from '../support/server';
import { confirmWithPassword } from '../support/stepUp';
import {
  fillOwnAccount,
  openWithdraw,
  pressWithdraw,
  setOwnAccount,
} from '../support/withdrawals';

async function openReview(page) {
  await getButton(page, 'Review').click();
  await expect(getButton(page, /^Withdraw \$/)).toBeVisible();
}

test('withdraw: the first withdrawal', async ({ page }) => {
  const user = await createUser(TYPICAL_USER);
  await openApp(page, user);
  await openTab(page, 'Wallets');
  await captureScreen(page, 'withdraw-entry');
  await getButton(page, /^Withdraw/).click();
  await expect(getButton(page, 'Add my bank account')).toBeVisible();
  await captureScreen(page, 'withdraw-wallets');
  await getButton(page, 'Add my bank account').click();
  await fillOwnAccount(page);
  await captureScreen(page, 'withdraw-account');
  await getButton(page, 'Save account').click();
  await expect(getButton(page, /^Withdraw \$/)).toBeVisible();
  await captureScreen(page, 'withdraw-review');
  await pressWithdraw(page);
  await confirmWithPassword(page, user);
  await expect(getText(page, 'On its way to your bank')).toBeVisible();
  await captureScreen(page, 'withdraw-receipt');
  await getButton(page, 'Done').click();
  await openTab(page, 'Home');
  await getButton(page, /^Withdrawal to my bank/).click();
  await expect(getText(page, /It's expected by/)).toBeVisible();
  await captureScreen(page, 'withdraw-transaction');
});

test('withdraw: money that stays', async ({ page, context }) => {
  const balances = { ...EXTREME_USER.balances, EUR: '100', KRW: '3' };
  const user = await createUser({ ...EXTREME_USER, balances });
  await sendCardEvent(user);
  await setOwnAccount(user);
  await openWithdraw(page, user);
  await openReview(page);
  await captureScreen(page, 'withdraw-review-capped');
  await getButton(page, 'Back').click();
  await getField(page, 'Amount from AUD').fill('999999');
  await context.setOffline(true);
  await captureScreen(page, 'withdraw-wallets-offline');
});

test('withdraw: a review by an operator, then a changed balance', async ({
  page,
}) => {
  const user = await createUserWithNewCardLoad();
  await setOwnAccount(user);
  await openWithdraw(page, user);
  await openReview(page);
  await sendMoney(user, await createUser());
  await pressWithdraw(page);
  await expect(getButton(page, 'Refresh total')).toBeVisible();
  await captureScreen(page, 'withdraw-review-balance-changed');
});

test('withdraw: no quote', async ({ page }) => {
  const user = await createUser({ balances: { IDR: '50' } });
  await setOwnAccount(user);
  await openWithdraw(page, user);
  await getButton(page, 'Review').click();
  await expect(getText(page, 'Nothing can go right now')).toBeVisible();
  await captureScreen(page, 'withdraw-review-nothing');
  await getButton(page, 'Back').click();
  await failRequests(page, '/withdrawal-quotes');
  await getButton(page, 'Review').click();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'withdraw-review-failed');
  await getButton(page, 'Back').click();
  await stallRequests(page, '/withdrawal-quotes');
  await getButton(page, 'Review').click();
  await captureScreen(page, 'withdraw-review-loading');
});

test('withdraw: every wallet on hold', async ({ page }) => {
  const user = await createUser({ balances: { EUR: '40' } });
  await sendCardEvent(user);
  await openWithdraw(page, user);
  await expect(getText(page, 'Nothing to withdraw')).toBeVisible();
  await captureScreen(page, 'withdraw-empty');
});
