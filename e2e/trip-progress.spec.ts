import { expect, test } from '@playwright/test';
import { getButton, getField, getText, openApp } from './support/app';
import { getDateAfter } from './support/dates';
import { createSplit } from './support/payments';
import { reportToken } from './support/phoneWallets';
import { createUser, payWithCard } from './support/server';
import { createTrip, createUpcomingTrip } from './support/trips';

async function openUpcomingTrip(page, fields = {}) {
  const user = await createUser({ balances: { AUD: '500' } });
  await createUpcomingTrip(user, fields);
  await openApp(page, user);
  await getButton(page, /^Japan/).click();
  return user;
}

async function openHomeOnTrip(page, balances = { AUD: '3000' }, fields = {}) {
  const user = await createUser({ balances });
  await createTrip(user, fields);
  await openApp(page, user);
  return user;
}

test('the checklist swaps to the local currency, and then counts it', async ({
  page,
}) => {
  await openUpcomingTrip(page);

  await getButton(page, /^Spending money/).click();
  await getField(page, 'You get').fill('20000');
  await getButton(page, 'Confirm').click();
  await getButton(page, 'Done').click();

  await expect(getText(page, '¥20,000 ready')).toBeVisible();
  await expect(getText(page, /^1 of \d$/)).toBeVisible();
});

test('the checklist follows a card that is added to a phone wallet', async ({
  page,
}) => {
  const user = await openUpcomingTrip(page);
  await getText(page, 'Add your card to your phone').waitFor();

  await reportToken(user);

  await expect(getText(page, 'Card is in your phone wallet')).toBeVisible();
});

test('the checklist warns that a card would arrive after departure', async ({
  page,
}) => {
  await openUpcomingTrip(page, { startDate: getDateAfter(3) });

  await getButton(page, /^Physical card It may not reach home until/).click();

  await expect(getField(page, 'Street address')).toBeVisible();
});

test('the checklist opens auto top-up', async ({ page }) => {
  await openUpcomingTrip(page);

  await getButton(page, /^Auto top-up/).click();

  await expect(
    page.getByRole('heading', { name: 'Auto top-up' })
  ).toBeVisible();
});

test('Home offers no more than the account holds, and says so', async ({
  page,
}) => {
  await openHomeOnTrip(page, { AUD: '46' }, { countries: ['AU'] });

  await expect(getText(page, '$46.00 left today')).toBeVisible();
  await expect(
    getText(page, /^Your money covers only \$[\d.]+ a day$/)
  ).toBeVisible();
});

test('a purchase makes Home predict when the money runs out', async ({
  page,
}) => {
  const user = await openHomeOnTrip(page, { AUD: '100' });

  await payWithCard(user);

  await expect(
    getText(page, /At this pace, your money runs out on/)
  ).toBeVisible();
});

test('price check is one tap from Home', async ({ page }) => {
  await openHomeOnTrip(page);

  await getButton(page, 'Price check').click();

  await expect(getButton(page, 'Local price currency: EUR')).toBeVisible();
});

test('Add expense is one tap from Home', async ({ page }) => {
  await openHomeOnTrip(page);

  await getButton(page, 'Add expense').click();

  await expect(getField(page, 'Amount')).toBeFocused();
});

test('open requests are one row on Home', async ({ page }) => {
  const [owner, user] = [await createUser(), await createUser()];
  await createSplit(owner, [user]);
  await createSplit(owner, [user]);

  await openApp(page, user);

  await expect(getButton(page, /^2 requests to pay/)).toBeVisible();
  await expect(getButton(page, /^Dinner in Shibuya/)).toBeHidden();
});

test('the wrap-up names whom the user owes', async ({ page }) => {
  const user = await createUser();
  await createTrip(user, { countries: ['JP'] });
  await createSplit(await createUser({ legalName: 'Priya Shah' }), [user]);
  await openApp(page, user);
  await getButton(page, /^Japan/).click();

  await getButton(page, /^Wrap up/).click();

  await expect(getText(page, /^You owe Priya S\. ¥/)).toBeVisible();
});

test('cash that the user brought can be counted with no withdrawal', async ({
  page,
}) => {
  await openHomeOnTrip(page);
  await getButton(page, /^France/).click();
  await getButton(page, /^Count your cash/).click();

  await getField(page, 'Cash you have now, in EUR').fill('200');
  await getButton(page, 'Save count').click();

  await expect(getText(page, '€200.00 should be left')).toBeVisible();
});
