import { expect, test } from '@playwright/test';
import { getButton, getField, getText } from './support/app';
import {
  TRACKING_NUMBER,
  activateCard,
  cancelCard,
  enterPin,
  getIssuedCard,
  openCardTab,
  orderPhysicalCard,
  sendDeliveryStatus,
} from './support/cards';
import { sendCardEvent } from './support/server';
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

test.describe('after a stolen virtual card is replaced', () => {
  let user;

  test.beforeEach(async ({ page }) => {
    user = await openCardTab(page);
    await getButton(page, /^Lost or stolen/).click();
    await cancelCard(page, 'Someone has its details');
    await expect(getButton(page, /^Show details/)).toBeVisible();
  });

  test('the stolen card is declined', async () => {
    expect(await sendCardEvent(user)).toMatchObject({
      declineReason: 'card_cancelled',
    });
  });

  test('the replacement pays at once', async () => {
    const replacement = await getIssuedCard(user, 'virtual');

    expect(await sendCardEvent(replacement)).toMatchObject({ approved: true });
  });
});

test('cancelling a physical card opens the prefilled order form', async ({
  page,
}) => {
  const user = await openCardTab(page);
  await orderPhysicalCard(page, user);

  await getButton(page, /^Card hasn't arrived/).click();
  await cancelCard(page, 'It never arrived');

  await expect(getField(page, 'Street address')).toHaveValue(/\w/);
});
