import { expect, test } from '@playwright/test';
import { getButton, getText, openApp } from './support/app';
import {
  PARIS_HOTEL,
  SYDNEY_DINNER,
  TOKYO_ATM,
  createEventSender,
  updateCardControls,
} from './support/purchases';
import { createUser, payWithCard, sendCardEvent } from './support/server';
import { openTransaction } from './support/transactions';
import { createTrip } from './support/trips';

test.describe('with AUD 200', () => {
  let user;
  let sendEvent;

  test.beforeEach(async () => {
    user = await createUser({ balances: { AUD: '200' } });
    sendEvent = createEventSender(user, SYDNEY_DINNER);
  });

  test('a reused reference is declined above the daily limit', async ({
    page,
  }) => {
    await updateCardControls(user, { dailyLimitAUD: '50' });
    await sendEvent('authorization', '1.00');
    await sendEvent('capture', '1.00');
    await sendEvent('authorization', '5000.00');

    await openApp(page, user);

    await expect(getButton(page, /Declined · daily limit/)).toContainText(
      '$5,000.00'
    );
    await expect(getText(page, '$199.00 AUD')).toBeVisible();
  });

  test('an increment after an expiry is on hold', async ({ page }) => {
    await sendEvent('authorization', '100.00');
    await sendEvent('expiry', '100.00');
    await sendEvent('increment', '50.00');

    await openTransaction(page, user, /Pending hold/);

    await expect(getText(page, '$50.00 is on hold')).toBeVisible();
    await expect(getText(page, /^Returned to you.*\$100\.00$/)).toBeVisible();
  });

  test('a raised hold shows what has been charged so far', async ({ page }) => {
    await sendEvent('authorization', '100.00');
    await sendEvent('increment', '50.00');
    await sendEvent('capture', '60.00', { isFinal: false });

    await openTransaction(page, user, /Pending hold/);

    await expect(getText(page, /^Hold raised.*\+\$50\.00$/)).toBeVisible();
    await expect(
      getText(page, /^\$60\.00 has been charged so far/)
    ).toBeVisible();
  });

  test('a refund above the price waits for a check', async ({ page }) => {
    await sendEvent('authorization', '50.00');
    await sendEvent('refund', '5000.00');
    await sendEvent('capture', '50.00');
    await openApp(page, user);
    await expect(getText(page, '$200.00 AUD')).toBeVisible();

    await getButton(page, /Refund pending 4,950\.00/).click();

    await expect(getText(page, /^It's more than you paid/)).toBeVisible();
  });

  test('an unmatched refund above AUD 500 waits for a check', async ({
    page,
  }) => {
    await sendEvent('refund', '500.01', { authorizationRef: null });

    await openTransaction(page, user, /Refund pending/);

    await expect(getText(page, /^It doesn't match a purchase/)).toBeVisible();
  });

  test('an announced refund is added to the wallet when it arrives', async ({
    page,
  }) => {
    await sendEvent('capture', '80.00');
    await sendEvent('refund_authorization', '40.00');
    await openTransaction(page, user, /Refund pending/);
    await expect(getText(page, "You can't spend this yet")).toBeVisible();

    await sendEvent('refund', '40.00');

    await expect(getText(page, 'AUD wallet · $40.00')).toBeVisible();
  });

  test("an issuer's decline says what to do", async ({ page }) => {
    await sendEvent('decline', '66.00', { declineReason: 'incorrect_cvv' });

    await openTransaction(page, user, /Declined · wrong CVV/);

    await expect(getText(page, /Check the 3-digit code/)).toBeVisible();
    await expect(getButton(page, 'See your cards')).toBeVisible();
  });

  test("a withdrawal shows the ATM owner's fee", async ({ page }) => {
    await createEventSender(user, TOKYO_ATM)('purchase', '10220', {
      operatorFee: '220',
    });

    await openTransaction(page, user, /Ueno Station ATM/);

    await expect(getText(page, '¥220 included')).toBeVisible();
  });

  test('a partial approval says that more was asked for', async ({ page }) => {
    await sendEvent('purchase', '250.00', { allowsPartialApproval: true });

    await openTransaction(page, user, /Harbour Grill.*minus 200\.00/);

    await expect(getText(page, 'Approved in part')).toBeVisible();
  });

  test('a partly reversed charge shows what came back', async ({ page }) => {
    await sendEvent('purchase', '103.00');
    await sendEvent('capture_reversal', '40.00');

    await openTransaction(page, user, /Partly reversed minus 63\.00/);

    await expect(getText(page, /^Charge reversed.*\$40\.00$/)).toBeVisible();
  });
});

test('a refund with no reference reverses the cash back of its purchase', async ({
  page,
}) => {
  const user = await createUser({ balances: { EUR: '100' } });
  await payWithCard(user);
  await sendCardEvent(user, { type: 'refund', authorizationRef: null });
  await openTransaction(page, user, /^Chez Margot Refund/);

  await getButton(page, /^See the purchase/).click();

  await expect(getText(page, 'Cash back reversed')).toBeVisible();
});

test('a withdrawal that would leave a debt uncovered explains the debt', async ({
  page,
}) => {
  const user = await createUser({ balances: { EUR: '3000' } });
  await createEventSender(user, SYDNEY_DINNER)('capture', '1999.00');
  await createEventSender(user, PARIS_HOTEL)('purchase', '3000.00', {
    paymentChannel: 'atm',
  });

  await openTransaction(page, user, /Declined · low balance/);

  await expect(
    getText(page, /^You can only spend what's left after covering that/)
  ).toBeVisible();
  await expect(getButton(page, 'Load $1,999.00')).toBeVisible();
});

test.describe('a EUR 300 hold with an increment that only AUD covers', () => {
  let user;
  let sendEvent;

  test.beforeEach(async () => {
    user = await createUser({ balances: { AUD: '200', EUR: '320' } });
    await createTrip(user);
    sendEvent = createEventSender(user, PARIS_HOTEL);
    await sendEvent('authorization', '300.00');
    await sendEvent('increment', '50.00');
  });

  test('shows both parts in its detail', async ({ page }) => {
    await openTransaction(page, user, /Deposit on hold/);

    await expect(getText(page, '€300.00 and $82.50 are on hold')).toBeVisible();
  });

  test('shows the AUD part first in the AUD wallet', async ({ page }) => {
    await openApp(page, user);

    await getButton(page, /^AUD/).click();

    await expect(getButton(page, /Released by/)).toContainText(
      /\$82\.50\s*and €300\.00/
    );
  });

  test("is one row in the trip's wrap-up", async ({ page }) => {
    await openApp(page, user);
    await getButton(page, /^France/).click();

    await getButton(page, /^Wrap up/).click();

    await expect(getButton(page, /Released by/)).toContainText(
      /€300\.00\s*and \$82\.50/
    );
  });

  test('is captured from euros first', async ({ page }) => {
    await sendEvent('capture', '350.00');

    await openTransaction(page, user, /^Hôtel du Canal/);

    await expect(getText(page, 'EUR wallet · €320.00')).toBeVisible();
    await expect(getText(page, 'AUD wallet · $49.50')).toBeVisible();
  });
});
