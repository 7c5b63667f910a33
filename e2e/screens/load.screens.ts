import { expect, test } from '@playwright/test';
import { getButton, getText, openAppAsNewUser } from '../support/app';
import { openConnectedApp } from '../support/liveUpdates';
import {
  CARD_NUMBERS,
  addFundingCard,
  createPendingLoad,
  getBankButton,
  sendLoadEvent,
  submitChallengedLoad,
  submitDelayedLoad,
  submitLoad,
  submitPaymentSheet,
} from '../support/loads';
import {
  EXTREME_USER,
  TYPICAL_USER,
  captureScreen,
  failRequests,
  stallRequests,
} from '../support/screenshots';
import { callApi } from '../support/server';

test('load', async ({ page, context }) => {
  const user = await openAppAsNewUser(page, TYPICAL_USER);
  await addFundingCard(user, CARD_NUMBERS.insufficientFunds);
  await getButton(page, 'Load').click();
  await submitLoad(page, '250');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'load-declined');
  await getButton(page, /Change$/).click();
  await captureScreen(page, 'load-card-picker');
  await getButton(page, /0193/).click();
  await context.setOffline(true);
  await captureScreen(page, 'load-offline');
  await context.setOffline(false);
  await captureScreen(page, 'load-amount');
  await getButton(page, 'Load $250.00').click();
  await expect(getButton(page, 'Done')).toBeVisible();
  await captureScreen(page, 'load-receipt');
});

test('load with no card and long amounts', async ({ page }) => {
  const user = await openAppAsNewUser(page, EXTREME_USER);
  await callApi(user, 'DELETE', `/funding-cards/${user.fundingCardId}`);
  await getButton(page, 'Load').click();
  await expect(getText(page, 'Add a debit card')).toBeVisible();
  await captureScreen(page, 'load-no-card');
  for (const keyName of [...'99999', 'Decimal point', ...'99']) {
    await getButton(page, keyName).click();
  }
  await captureScreen(page, 'load-over-limit');
  await getButton(page, 'Delete').click({ clickCount: 4 });
  await getButton(page, 'Continue').click();
  await submitPaymentSheet(page);
  await getButton(page, 'Load $9,999.00').click();
  await expect(getButton(page, 'Done')).toBeVisible();
  await captureScreen(page, 'load-receipt-long-amounts');
});

test('load with an unknown outcome', async ({ page }) => {
  await addFundingCard(
    await openAppAsNewUser(page),
    CARD_NUMBERS.timeoutAfterCharge
  );
  await getButton(page, 'Load').click();
  await submitLoad(page, '100');
  await expect(getButton(page, 'Checking')).toBeVisible();
  await captureScreen(page, 'load-checking');
  await getButton(page, 'Close').click();
  await captureScreen(page, 'load-checking-on-home');
});

for (const amounts of [['100'], ['9000', '888.88']]) {
  test(`load with ${amounts.length} pending`, async ({ page }) => {
    const user = await openConnectedApp(page);
    await getButton(page, 'Load').click();
    await getButton(page, '$100').click();
    for (const amount of amounts) {
      await createPendingLoad(user, amount);
    }
    await expect(getText(page, /still pending/)).toBeVisible();
    await captureScreen(page, `load-${amounts.length}-pending`);
  });
}

test('load that never arrives', async ({ page }) => {
  await openAppAsNewUser(page, TYPICAL_USER);
  await getButton(page, 'Load').click();
  await submitDelayedLoad(page, '100');
  await page.reload();
  await expect(getButton(page, 'Dismiss')).toBeVisible();
  await captureScreen(page, 'load-cancelled-on-home');
  await getButton(page, 'Load').click();
  await page.route('**/api/v1/loads', (route) => route.abort());
  await submitLoad(page, '100');
  await expect(getButton(page, 'Try again')).toBeEnabled();
  await captureScreen(page, 'load-cancelled');
});

test('load loading and error', async ({ page }) => {
  await failRequests(page, '/funding-cards');
  await failRequests(page, '/loads');
  await openConnectedApp(page);
  await getButton(page, 'Load').click();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'load-error');
  await stallRequests(page, '/funding-cards');
  await getButton(page, 'Retry').click();
  await captureScreen(page, 'load-loading');
});

test('load with 3-D Secure', async ({ page, context }) => {
  const user = await openAppAsNewUser(page, TYPICAL_USER);
  await callApi(user, 'DELETE', `/funding-cards/${user.fundingCardId}`);
  await submitChallengedLoad(page, user, '250');
  await captureScreen(page, 'load-challenge');
  await getButton(page, 'Close').click();
  await captureScreen(page, 'load-challenge-cancel');
  await page.reload();
  await expect(getButton(page, 'Finish load')).toBeVisible();
  await captureScreen(page, 'load-challenge-on-home');
  await getButton(page, 'Finish load').click();
  await expect(getBankButton(page, 'Fail the check')).toBeVisible();
  await context.setOffline(true);
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'load-challenge-offline');
  await context.setOffline(false);
  await getButton(page, 'Retry').click();
  await expect(getBankButton(page, 'Fail the check')).toBeVisible();
  await page.route('**/api/v1/loads/*-*', () => {});
  await getBankButton(page, 'Fail the check').click();
  await expect(getText(page, 'Checking with your bank')).toBeVisible();
  await captureScreen(page, 'load-challenge-checking');
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await expect(getText(page, 'Choose a card')).toBeVisible();
  await captureScreen(page, 'load-challenge-failed');
});

test('load in review', async ({ page }) => {
  await page.route('**/api/v1/loads/*-*', (route) =>
    route.fulfill({
      json: { status: 'in_review', amount: '50.00', challenge: null },
    })
  );
  const user = await openAppAsNewUser(page);
  await addFundingCard(user, CARD_NUMBERS.challenged);
  await getButton(page, 'Load').click();
  await submitLoad(page, '50');
  await expect(getText(page, /over your load limit/)).toBeVisible();
  await captureScreen(page, 'load-in-review');
});

test('load chargeback', async ({ page }) => {
  const user = await openConnectedApp(page);
  await callApi(user, 'POST', '/loads', {
    amount: '250',
    fundingCardId: user.fundingCardId,
  });
  await sendLoadEvent(user, 'chargeback_debited', '100');
  await getButton(page, /^Chargeback/).click();
  await expect(getText(page, /bank took this back/)).toBeVisible();
  await captureScreen(page, 'load-chargeback');
});
