import { expect, test } from '@playwright/test';
import { getButton, getField, getText, openApp } from './support/app';
import { getDateAfter } from './support/dates';
import { createSplit } from './support/payments';
import { callApi, createUser, payWithCard } from './support/server';
import {
  addPersonalExpense,
  createTrip,
  holdDeposit,
  payForBooking,
  withdrawCash,
} from './support/trips';

function createFundedUser() {
  return createUser({ balances: { AUD: '3000' } });
}

async function openTrip(page, user, fields = {}) {
  const trip = await createTrip(user, fields);
  await openApp(page, user);
  await getButton(page, new RegExp(`^${trip.name}`)).click();
  return trip;
}

test("a paid share appears in its payer's open trip, and can be moved out", async ({
  page,
}) => {
  const [owner, payer] = [await createFundedUser(), await createUser()];
  await payWithCard(owner);
  const { results } = await callApi(owner, 'GET', '/transactions');
  const split = await createSplit(owner, [payer], {
    title: 'Dinner',
    sourceTransactionId: results[0].id,
    total: '40.00',
    currency: 'EUR',
  });
  await openTrip(page, payer);
  await getText(page, 'No costs yet').waitFor();

  await callApi(owner, 'POST', `/split-shares/${split.shares[1].id}/mark-paid`);
  await expect(getText(page, '$33.00 spent')).toBeVisible();

  await getButton(page, /^Dinner Your share of €40.00/).click();
  await getButton(page, 'Trip: France').click();
  await getButton(page, 'Not part of a trip').click();
  await getButton(page, 'Back').click();
  await expect(getText(page, '$0.00 spent')).toBeVisible();
});

test('an expense moves out of its trip', async ({ page }) => {
  const user = await createUser();
  await addPersonalExpense(user);
  await openTrip(page, user);

  await getButton(page, /^Market picnic/).click();
  await getButton(page, 'Trip: France').click();
  await getButton(page, 'Not part of a trip').click();
  await getButton(page, 'Back').click();

  await expect(getText(page, 'No costs yet')).toBeVisible();
});

test('a deposit shows apart from the total', async ({ page }) => {
  const user = await createFundedUser();
  await holdDeposit(user);

  await openTrip(page, user);

  await expect(getText(page, 'Deposits on hold')).toBeVisible();
  await expect(getText(page, '$0.00 spent')).toBeVisible();
});

test('one booking is added and another dismissed', async ({ page }) => {
  const user = await createFundedUser();
  await payForBooking(user);
  await payForBooking(user, 'Lakeside Lodge', '7011');
  const dates = { startDate: getDateAfter(20), endDate: getDateAfter(30) };
  await openTrip(page, user, dates);

  await getButton(page, 'Add Southerly Air to this trip').click();
  await getButton(page, "Lakeside Lodge isn't for this trip").click();

  await expect(getText(page, 'Booked for this trip?')).toBeHidden();
  await expect(getText(page, '$1,240.00 spent')).toBeVisible();
});

test('counting cash moves what is missing to a category', async ({ page }) => {
  const user = await createFundedUser();
  await withdrawCash(user);
  await addPersonalExpense(user);
  await openTrip(page, user);

  await getButton(page, 'Count your cash €70.00 should be left').click();
  await getField(page, 'Cash you have now, in EUR').fill('50');
  await getButton(page, /^Where did the other €20.00 go/).click();
  await getButton(page, 'Drinks').click();
  await getButton(page, 'Save count').click();

  await expect(getText(page, '€50.00 should be left')).toBeVisible();
  await expect(getText(page, '$165.00 spent')).toBeVisible();
  await expect(getText(page, 'Other cash spending')).toBeVisible();
});

test.describe('in Honolulu', () => {
  test.use({ timezoneId: 'Pacific/Honolulu' });

  test("a trip to the United States follows the phone's zone", async ({
    page,
  }) => {
    const user = await createUser();
    const { id } = await createTrip(user, { countries: ['US'] });

    await openApp(page, user);

    await expect
      .poll(() => callApi(user, 'GET', `/trips/${id}`))
      .toMatchObject({ phoneTimeZone: 'Pacific/Honolulu' });
  });
});
