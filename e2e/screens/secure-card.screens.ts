import { test } from '@playwright/test';
import { getButton, getText } from '../support/app';
import {
  activateCard,
  checkPayment,
  fillHotelAddress,
  openCardTab,
  orderPhysicalCard,
} from '../support/cards';
import { openProfileLink } from '../support/profile';
import { TOKYO_TRAIN } from '../support/purchases';
import {
  EXTREME_PURCHASE,
  EXTREME_USER,
  TYPICAL_USER,
  captureScreen,
} from '../support/screenshots';
import { callApi, payWithCard, sendCardEvent } from '../support/server';
import { confirmWithPassword } from '../support/stepUp';

function buildOnlinePurchase(name, amount) {
  return {
    paymentChannel: 'online',
    localAmount: amount,
    localCurrency: 'AUD',
    billingAmount: amount,
    merchant: { name, city: 'Sydney', country: 'AU', mcc: '5732' },
  };
}

test('virtual card', async ({ page }) => {
  const user = await openCardTab(page, TYPICAL_USER);
  await payWithCard(user, TOKYO_TRAIN);
  await payWithCard(user);
  await payWithCard(user, buildOnlinePurchase('Gift Card Hub', '100.00'));
  await sendCardEvent(user, buildOnlinePurchase('Gadget Outlet', '412.00'));
  await getButton(page, /^Secure your card/).click();
  await getButton(page, "A payment wasn't me").click();
  await captureScreen(page, 'secure-reason');
  await getButton(page, 'Freeze card and continue').click();
  await checkPayment(page, /Gadget Outlet/);
  await checkPayment(page, /Gift Card Hub/);
  await captureScreen(page, 'secure-payments');
  await getButton(page, 'Report 2 and replace card').click();
  await captureScreen(page, 'secure-confirmation');
  await getButton(page, 'Cancel card').click();
  await getButton(page, 'Done').waitFor();
  await captureScreen(page, 'secure-result');
  await getButton(page, /^Case \d+/).click();
  await getText(page, /^Automatic update/).waitFor();
  await captureScreen(page, 'secure-case');
});

test('physical card', async ({ page }) => {
  const user = await openCardTab(page, EXTREME_USER);
  const card = await orderPhysicalCard(page, user);
  await activateCard(page, card);
  await payWithCard(card, EXTREME_PURCHASE);
  await openProfileLink(page, 'Help');
  await getButton(page, /^Freeze or replace a card/).click();
  await captureScreen(page, 'secure-choose-card');
  await getButton(page, /^Physical card/).click();
  await getButton(page, 'It was skimmed or copied').click();
  await captureScreen(page, 'secure-physical-reason');
  await getButton(page, 'Freeze card and continue').click();
  await checkPayment(page, /Ubud/);
  await captureScreen(page, 'secure-physical-payments');
  await getButton(page, 'Continue with 1 to report').click();
  await captureScreen(page, 'secure-address');
  await fillHotelAddress(page);
  await captureScreen(page, 'secure-address-overseas');
  await getButton(page, 'Report 1 and replace card').click();
  await confirmWithPassword(page, user);
  await getButton(page, 'Done').waitFor();
  await captureScreen(page, 'secure-physical-result');
  await getButton(page, 'Done').click();
  await captureScreen(page, 'secure-card-tab', getButton(page, /^Ubud/));
});

test('order cap', async ({ page }) => {
  const user = await openCardTab(page);
  const { address } = await callApi(user, 'GET', '/me');
  const order = { address, stepUpProof: { password: user.password } };
  for (let orderCount = 0; orderCount < 2; orderCount += 1) {
    const { id } = await callApi(user, 'POST', '/cards/physical', order);
    await callApi(user, 'POST', `/cards/${id}/cancel`, { reason: 'lost' });
  }
  await callApi(user, 'POST', '/cards/physical', order);
  await page.reload();
  await openProfileLink(page, 'Help');
  await getButton(page, /^Freeze or replace a card/).click();
  await getButton(page, /^Physical card Ordered$/).click();
  await getButton(page, 'It never arrived').click();
  await getButton(page, 'Continue').click();
  await getText(page, "We can't send a card yet").waitFor();
  await captureScreen(page, 'secure-order-cap');
});
