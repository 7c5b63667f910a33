import { test } from '@playwright/test';
import { getButton, getText, openApp } from '../support/app';
import { activateCard, openCardTab, orderPhysicalCard } from '../support/cards';
import {
  PARIS_HOTEL,
  SYDNEY_DINNER,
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
} from '../support/screenshots';
import {
  PARIS_DINNER,
  createUser,
  payWithCard,
  sendCardEvent,
} from '../support/server';
import { captureDetail, openHistory } from '../support/transactions';
import { createTrip } from '../support/trips';

const ROW_NAMES_BY_ISSUER_REASON = {
  incorrect_pin: /wrong PIN/,
  pin_blocked: /PIN blocked/,
  incorrect_cvv: /wrong CVV/,
  incorrect_expiry: /wrong expiry/,
  card_expired: /card expired/,
  suspected_fraud: /security check/,
  timeout: /timed out/,
  other: /Declined \d/,
};

test('a hold in two wallets', async ({ page }) => {
  const user = await createUser({ balances: { AUD: '200', EUR: '320' } });
  const sendEvent = createEventSender(user, PARIS_HOTEL);
  const holdRow = getButton(page, /Released by/);
  await createTrip(user);
  await sendEvent('authorization', '300.00');
  await sendEvent('increment', '50.00');
  await sendEvent('capture', '120.00', { isFinal: false });
  await openApp(page, user);

  await captureDetail(page, /Deposit on hold/, 'split-hold');
  await getButton(page, /^AUD/).click();
  await captureScreen(page, 'wallet-detail-split-hold', holdRow);
  await captureDetail(page, /Deposit on hold/, 'split-hold-aud-part');
  await sendEvent('capture', '140.00');
  await captureDetail(page, /Hold released/, 'split-hold-aud-returned');
  await getButton(page, 'Back').click();
  await captureDetail(page, /^Hôtel du Canal/, 'hold-timeline');

  await sendEvent('authorization', '60.00');
  await sendEvent('increment', '50.00');
  await getButton(page, /^France/).click();
  await getButton(page, /^Wrap up/).click();
  await captureScreen(page, 'trips-wrap-up-split-hold', holdRow);
});

test('a timeline with long values', async ({ page }) => {
  const user = await createUser(EXTREME_USER);
  const sendEvent = createEventSender(user, EXTREME_PURCHASE);
  await sendEvent('authorization');
  await sendEvent('increment', '48000000');
  await sendEvent('reversal', '12000000');
  await openHistory(page, user);

  await getButton(page, /^Ubud/).click();
  await captureScreen(
    page,
    'transaction-detail-long-timeline',
    getText(page, 'Returned to you')
  );
});

test('reversed charges', async ({ page }) => {
  const user = await createUser(TYPICAL_USER);
  const sendAtmEvent = createEventSender(user, TOKYO_ATM);
  const sendTrainEvent = createEventSender(user, TOKYO_TRAIN);
  await sendAtmEvent('purchase', '20000');
  await sendAtmEvent('capture_reversal', '10000');
  await sendTrainEvent('purchase');
  await sendTrainEvent('capture_reversal');
  await createEventSender(user, TOKYO_ATM)('purchase', '10220', {
    operatorFee: '220',
  });
  await openHistory(page, user);

  await captureDetail(page, /Partly reversed/, 'partly-reversed');
  await captureDetail(page, /Charge reversed/, 'charge-reversed');
  await captureDetail(page, /^Cash Ueno Station ATM/, 'atm-fee');
  await captureScreen(page, 'transactions-reversals');
});

test('partial approval', async ({ page }) => {
  const user = await createUser({ balances: { EUR: '25' } });
  await createEventSender(user, PARIS_DINNER)('purchase', '40.00', {
    allowsPartialApproval: true,
  });
  await openHistory(page, user);

  await captureDetail(page, /Chez Margot/, 'partial-approval');
});

test('refunds that have not reached the wallet or have left it', async ({
  page,
}) => {
  const user = await createUser(TYPICAL_USER);
  const sendHotelEvent = createEventSender(user, PARIS_HOTEL);
  const sendTrainEvent = createEventSender(user, TOKYO_TRAIN);
  const sendDinnerEvent = createEventSender(user, PARIS_DINNER);
  await sendHotelEvent('purchase');
  await sendHotelEvent('refund_authorization', '60.00');
  await sendHotelEvent('refund_authorization', '0');
  await sendHotelEvent('refund_authorization', '40.00');
  await sendTrainEvent('purchase');
  await sendTrainEvent('refund');
  await sendTrainEvent('refund_reversal');
  await sendDinnerEvent('purchase');
  await sendDinnerEvent('refund', '400.00');
  await createEventSender(user, SYDNEY_DINNER)('refund', '750.00');
  await openHistory(page, user);

  await captureDetail(
    page,
    /^Hôtel du Canal Refund pending/,
    'refund-announced'
  );
  await captureScreen(page, 'transactions-refunds');
  await captureDetail(page, /Refund cancelled/, 'refund-cancelled');
  await captureDetail(page, /Refund taken back/, 'refund-taken-back');
  await captureDetail(page, /^Chez Margot Refund pending/, 'refund-excess');
  await captureDetail(page, /^Harbour Grill/, 'refund-unmatched');
  await captureDetail(page, /^Hôtel du Canal Paris/, 'refund-timeline');
  await captureDetail(page, /^Chez Margot Paris/, 'refund-excess-timeline');
});

test("the issuer's declines", async ({ page }) => {
  const user = await openCardTab(page, TYPICAL_USER);
  const physicalCard = await orderPhysicalCard(page, user);
  await activateCard(page, physicalCard);
  for (const declineReason of Object.keys(ROW_NAMES_BY_ISSUER_REASON)) {
    await sendCardEvent(physicalCard, { type: 'decline', declineReason });
  }
  await openHistory(page, user);

  for (const [reason, rowName] of Object.entries(ROW_NAMES_BY_ISSUER_REASON)) {
    await captureDetail(page, rowName, `decline-${reason.replace('_', '-')}`);
  }
  await captureScreen(page, 'transactions-issuer-declines');
});

test('what blocks a retry', async ({ page, context }) => {
  const user = await openCardTab(page, {
    balances: { EUR: '200', JPY: '86400' },
  });
  await updateCardControls(user, { dailyLimitAUD: '200' });
  await payWithCard(user);
  await getButton(page, /^Card controls/).click();
  await captureScreen(
    page,
    'cards-controls-limit',
    getText(page, '$134.00 left today')
  );
  await sendCardEvent(user, PARIS_HOTEL);
  await sendCardEvent(user, SYDNEY_DINNER);
  await openHistory(page, user);

  await captureDetail(page, /daily limit/, 'decline-daily-limit');
  await captureDetail(page, /low balance/, 'decline-other-wallets');
  await updateCardControls(user, { dailyLimitAUD: null });
  await createEventSender(user, SYDNEY_DINNER)('capture', '999.00');
  await openHistory(page, user);
  await captureDetail(page, /daily limit/, 'decline-debt');
  await context.setOffline(true);
  await captureDetail(page, /daily limit/, 'decline-offline');
});
