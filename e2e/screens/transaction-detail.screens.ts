import { expect, test } from '@playwright/test';
import { getButton } from '../support/app';
import {
  BANK_PAYEE,
  CLOSED_ACCOUNT_NUMBER,
  sendMoney,
} from '../support/payments';
import {
  BANGKOK_BAR_IN_AUD,
  PARIS_HOTEL,
  TOKYO_ATM,
  TOKYO_TRAIN,
  createEventSender,
  updateCardControls,
} from '../support/purchases';
import {
  EXTREME_PURCHASE,
  EXTREME_USER,
  TYPICAL_USER,
  captureScreen,
  stallRequests,
} from '../support/screenshots';
import { openAppAsSeededMainUser } from '../support/seededUsers';
import {
  PARIS_DINNER,
  callApi,
  callServer,
  createUser,
  payWithCard,
  sendCardEvent,
} from '../support/server';
import { swapOnOtherDevice } from '../support/swaps';
import { captureDetail, openHistory } from '../support/transactions';

async function sendToBank(user, payeeFields = {}) {
  const payee = await callApi(user, 'POST', '/payees', {
    ...BANK_PAYEE,
    ...payeeFields,
  });
  await callApi(user, 'POST', '/sends', {
    payeeId: payee.id,
    currency: 'AUD',
    amount: '45',
    reference: 'Deposit',
    stepUpProof: { password: user.password },
  });
}

test('transaction detail of purchases', async ({ page }) => {
  const user = await createUser(TYPICAL_USER);
  await payWithCard(user);
  await sendCardEvent(user, PARIS_HOTEL);
  await payWithCard(user, BANGKOK_BAR_IN_AUD);
  await payWithCard(user, TOKYO_ATM);
  const authorizationRef = await payWithCard(user, TOKYO_TRAIN);
  await sendCardEvent(user, {
    ...TOKYO_TRAIN,
    type: 'refund',
    authorizationRef,
  });
  const sendDinnerEvent = createEventSender(user, PARIS_DINNER);
  await sendDinnerEvent('authorization');
  await sendDinnerEvent('reversal');
  await openHistory(page, user);

  await captureDetail(page, /^Chez Margot Paris/, 'settled');
  await captureDetail(page, /Deposit on hold/, 'hold');
  await captureDetail(page, /Hold released/, 'hold-released');
  await captureDetail(page, /^Sky Bar/, 'dcc');
  await captureDetail(page, /Ueno Station ATM/, 'atm');
  await captureDetail(page, /^Narita Express Refund/, 'refund');
  await captureDetail(page, /^Narita Express Tokyo/, 'refunded');
});

test('transaction detail of purchases that used several wallets', async ({
  page,
}) => {
  const user = await createUser({
    balances: { AUD: '40', EUR: '30', JPY: '86400' },
  });
  const sendDinnerEvent = createEventSender(user, PARIS_DINNER);
  await sendDinnerEvent('authorization', '30.00');
  await sendDinnerEvent('capture');
  await updateCardControls(user, { usesOtherWallets: true });
  await payWithCard(user, PARIS_HOTEL);
  await openHistory(page, user);

  await captureDetail(page, /^Chez Margot/, 'two-wallets');
  await getButton(page, /^Hôtel du Canal/).click();
  await page.getByText('Receipt number').scrollIntoViewIfNeeded();
  await captureScreen(page, 'transaction-detail-funding-swaps');
});

test('transaction detail of declines', async ({ page }) => {
  const user = await createUser({ balances: { AUD: '100' } });
  await sendCardEvent(user, PARIS_HOTEL);
  await updateCardControls(user, {
    isDccBlocked: true,
    isOnlineEnabled: false,
  });
  await sendCardEvent(user, BANGKOK_BAR_IN_AUD);
  await sendCardEvent(user, { ...TOKYO_TRAIN, paymentChannel: 'online' });
  await callApi(user, 'POST', `/cards/${user.cardId}/freeze`);
  await sendCardEvent(user);
  await openHistory(page, user);

  await captureDetail(page, /^Chez Margot/, 'decline-frozen');
  await callApi(user, 'POST', `/cards/${user.cardId}/unfreeze`);
  await captureDetail(page, /^Chez Margot/, 'decline-resolved');
  await captureDetail(page, /^Hôtel du Canal/, 'decline-funds');
  await captureDetail(page, /^Sky Bar/, 'decline-dcc');
  await captureDetail(page, /^Narita Express/, 'decline-control');
});

test('transaction detail of transfers', async ({ page }) => {
  const user = await createUser();
  const otherUser = await createUser({ legalName: 'Jack Okafor' });
  await callApi(user, 'POST', '/loads', {
    amount: '900',
    fundingCardId: user.fundingCardId,
  });
  await swapOnOtherDevice(user, { toCurrency: 'EUR', sellAmount: '500' });
  await sendMoney(user, otherUser);
  await sendMoney(otherUser, user);
  await sendToBank(user);
  await openHistory(page, user);

  await captureScreen(page, 'transactions-transfers');
  await captureDetail(page, /^Load/, 'load');
  await captureDetail(page, /^AUD to EUR/, 'swap');
  await captureDetail(page, /^Jack O. Sent/, 'send');
  await captureDetail(page, /^Jack O. Received/, 'received');
  await captureDetail(page, /^Harbour Hostel/, 'payout');
});

test('transaction detail of a returned payout', async ({ page }) => {
  const user = await createUser(TYPICAL_USER);
  await sendToBank(user, { accountNumber: CLOSED_ACCOUNT_NUMBER });
  await expect(async () => {
    await callServer('POST', `/dev/users/${user.id}/payouts/sync`);
    const { results } = await callApi(user, 'GET', '/transactions');
    expect(results[0].state).toBe('reversed');
  }).toPass();
  await openHistory(page, user);

  await captureDetail(page, /^Harbour Hostel/, 'payout-returned');
});

test('transaction detail of a share and a cash back payout', async ({
  page,
}) => {
  await openAppAsSeededMainUser(page);
  await getButton(page, 'See all: Recent').click();
  await captureScreen(page, 'transactions-several-days');

  await page.getByRole('searchbox').fill('Dinner in Lyon');
  await captureDetail(page, /^Jack O. Dinner/, 'share-payment');
  await page.getByRole('searchbox').fill('Sakura');
  await captureDetail(page, /^Cash back Sakura/, 'cashback-payout');
});

test('transaction detail with long values, loading and offline', async ({
  page,
  context,
}) => {
  const user = await createUser(EXTREME_USER);
  await payWithCard(user, EXTREME_PURCHASE);
  await payWithCard(user, TOKYO_TRAIN);
  await payWithCard(user);
  await openHistory(page, user);
  await captureDetail(page, /^Ubud/, 'long-values');

  await context.setOffline(true);
  await getButton(page, /^Narita Express/).click();
  await captureScreen(page, 'transaction-detail-offline');
  await getButton(page, 'Back').click();
  await stallRequests(page, '/transactions/');
  await context.setOffline(false);
  await getButton(page, /^Chez Margot/).click();
  await captureScreen(page, 'transaction-detail-loading');
});
