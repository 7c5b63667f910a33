import { expect, test } from '@playwright/test';
import { getButton, getText } from './support/app';
import {
  TRACKING_NUMBER,
  activateCard,
  checkPayment,
  enterPin,
  fillHotelAddress,
  getIssuedCard,
  openCardTab,
  orderPhysicalCard,
  sendDeliveryStatus,
  startCardReport,
} from './support/cards';
import { TOKYO_TRAIN } from './support/purchases';
import { payWithCard, sendCardEvent } from './support/server';
import { confirmWithPassword } from './support/stepUp';

test('acceptance 7: a frozen card shows "Frozen" and declines an authorization', async ({
  page,
}) => {
  const user = await openCardTab(page);

  await page.getByRole('switch', { name: 'Freeze card' }).click();

  await expect(getText(page, 'Frozen')).toBeVisible();
  expect(await sendCardEvent(user)).toEqual({
    approved: false,
    declineReason: 'card_frozen',
  });
});

test("the issuer's callbacks update a physical card's delivery status", async ({
  page,
}) => {
  const card = await orderPhysicalCard(page, await openCardTab(page));

  await sendDeliveryStatus(card, 'shipped');
  await expect(getText(page, TRACKING_NUMBER)).toBeVisible();
  await sendDeliveryStatus(card, 'delivered');

  await expect(getText(page, 'Not yet')).toBeHidden();
});

test('a physical card pays after its order, delivery and activation', async ({
  page,
}) => {
  const card = await orderPhysicalCard(page, await openCardTab(page));
  await sendDeliveryStatus(card, 'delivered');

  await activateCard(page, card);

  expect(await sendCardEvent(card)).toMatchObject({ approved: true });
});

test('the password confirms a new PIN', async ({ page }) => {
  const user = await openCardTab(page);
  await activateCard(page, await orderPhysicalCard(page, user));

  await getButton(page, /^Change PIN/).click();
  await enterPin(page, '8264');
  await getButton(page, 'Save PIN').click();
  await confirmWithPassword(page, user);

  await expect(getText(page, 'PIN changed')).toBeVisible();
});

test('securing a virtual card replaces it and opens one case', async ({
  page,
}) => {
  const user = await openCardTab(page);
  await payWithCard(user);
  await sendCardEvent(user, TOKYO_TRAIN);

  await startCardReport(page, 'Someone has its details');
  await checkPayment(page, /Chez Margot/);
  await checkPayment(page, /Narita Express/);
  await getButton(page, 'Report 2 and replace card').click();
  await getButton(page, 'Cancel card').click();

  await test.step('the case covers both payments', async () => {
    await getButton(page, /^Case \d+/).click();
    await expect(getText(page, /the 2 payments you reported/)).toBeVisible();
  });

  await test.step("the Card tab keeps the old card's payments", async () => {
    await getButton(page, 'Back').click();
    await expect(getButton(page, /^Chez Margot/)).toBeVisible();
  });

  await test.step('the old card is declined', async () => {
    expect(await sendCardEvent(user)).toMatchObject({
      declineReason: 'card_cancelled',
    });
  });

  await test.step('the replacement pays at once', async () => {
    const replacement = await getIssuedCard(user, 'virtual');
    expect(await sendCardEvent(replacement)).toMatchObject({ approved: true });
  });
});

test('a card that an ATM kept is replaced at a hotel overseas', async ({
  page,
}) => {
  const user = await openCardTab(page);
  await activateCard(page, await orderPhysicalCard(page, user));

  await startCardReport(page, 'An ATM kept it');
  await getText(page, 'No payments to check').waitFor();
  await getButton(page, 'Continue').click();
  await fillHotelAddress(page);
  await getButton(page, 'Replace card').click();
  await confirmWithPassword(page, user);
  await getButton(page, 'Done').click();

  await expect(getText(page, /^Sakura Ryokan, .+, Japan$/)).toBeVisible();
  await expect(getText(page, /^Expected by/)).toBeVisible();
});
