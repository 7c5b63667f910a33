import { expect, test } from '@playwright/test';
import { getButton, getField, getText, openTab } from '../support/app';
import {
  PIN,
  enterPin,
  openCardTab,
  orderPhysicalCard,
  revealCard,
  sendDeliveryStatus,
  toggleControl,
} from '../support/cards';
import {
  EXTREME_PURCHASE,
  EXTREME_USER,
  TYPICAL_USER,
  captureScreen,
  failRequests,
  replaceHomeSection,
  stallRequests,
} from '../support/screenshots';
import { callApi, payWithCard } from '../support/server';

test('virtual card', async ({ page, context }) => {
  const user = await openCardTab(page, TYPICAL_USER);
  await payWithCard(user);
  await expect(getButton(page, /^Chez Margot/)).toBeVisible();
  await captureScreen(page, 'cards-virtual');
  await revealCard(page, user);
  await captureScreen(page, 'cards-revealed');
  await getButton(page, 'Hide card details').click();
  await page.getByRole('switch', { name: /^Freeze card/ }).click();
  await getText(page, 'Card frozen').waitFor();
  await captureScreen(page, 'cards-frozen');
  await context.setOffline(true);
  await captureScreen(page, 'cards-offline');
});

test('physical card', async ({ page }) => {
  const user = await openCardTab(page, EXTREME_USER);
  await getButton(page, 'Order physical card').click();
  await captureScreen(page, 'cards-order');
  await getButton(page, 'Back').click();
  const card = await orderPhysicalCard(page, user);
  await captureScreen(page, 'cards-delivery-ordered');
  await sendDeliveryStatus(card, 'shipped');
  await getText(page, 'Tracking number').scrollIntoViewIfNeeded();
  await captureScreen(page, 'cards-delivery-shipped');
  await getButton(page, 'Virtual').click();
  await captureScreen(page, 'cards-virtual-with-delivery');
  await getButton(page, /^Physical card/).click();
  await getField(page, 'Last 4 digits').fill(card.last4);
  await enterPin(page, '1234');
  await getButton(page, 'Activate').click();
  await expect(getText(page, /too easy to guess/)).toBeVisible();
  await captureScreen(page, 'cards-activation');
  await enterPin(page, PIN);
  await getButton(page, 'Activate').click();
  await revealCard(page, user);
  await captureScreen(page, 'cards-physical-revealed');
  await getButton(page, /^Change PIN/).click();
  await captureScreen(page, 'cards-pin');
  await getButton(page, 'Back').click();
  await payWithCard(card, EXTREME_PURCHASE);
  await getButton(page, /^Ubud/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'cards-physical');
});

test('card controls', async ({ page, context }) => {
  const user = await openCardTab(page);
  await getButton(page, /^Card controls/).click();
  await captureScreen(page, 'cards-controls');
  await getButton(page, /^Daily limit/).click();
  await getButton(page, '$250').click();
  await captureScreen(page, 'cards-daily-limit');
  await getButton(page, 'Save limit').click();
  await expect(getText(page, '$250.00')).toBeVisible();
  await getButton(page, /^Daily limit/).click();
  await getField(page, 'Limit in AUD').fill('1.250');
  await getButton(page, 'Save limit').click();
  await captureScreen(page, 'cards-daily-limit-rejected');
  await getButton(page, 'Back').click();
  await toggleControl(page, 'Block AUD charges overseas');
  await getButton(page, 'Allow once').click();
  await getText(page, /^If the local wallet/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'cards-controls-allowed-once');
  await context.setOffline(true);
  await captureScreen(page, 'cards-controls-offline');
  await callApi(user, 'POST', `/cards/${user.cardId}/cancel`, {
    reason: 'lost',
  });
  await context.setOffline(false);
  await expect(getButton(page, 'See your cards')).toBeVisible();
  await captureScreen(page, 'cards-controls-cancelled');
});

test('card tab with no usable card', async ({ page }) => {
  await stallRequests(page, 'cards');
  const user = await openCardTab(page);
  await captureScreen(page, 'cards-loading');
  await failRequests(page, 'cards');
  await page.reload();
  await openTab(page, 'Card');
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'cards-error');
  const [card] = await callApi(user, 'GET', '/cards');
  await replaceHomeSection(page, 'cards', [
    { ...card, state: 'ordered', last4: null },
  ]);
  await getButton(page, 'Retry').click();
  await captureScreen(page, 'cards-issuing');
});
