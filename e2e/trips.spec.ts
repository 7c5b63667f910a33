import { expect, test } from '@playwright/test';
import { getButton, getField, getText, openApp } from './support/app';
import { pickDate } from './support/datePicker';
import { getDateAfter } from './support/dates';
import { callApi, createUser, payWithCard } from './support/server';
import { addCountry, createEndedTrip, createTrip } from './support/trips';

async function createUserWithDinner() {
  const user = await createUser({ balances: { EUR: '100' } });
  await payWithCard(user);
  return user;
}

async function openTrip(page, tripFields = {}) {
  const user = await createUserWithDinner();
  const trip = await createTrip(user, tripFields);
  await openApp(page, user);
  await getButton(page, new RegExp(`^${trip.name}`)).click();
  return { user, trip };
}

test('a new trip collects the purchases of its country and dates', async ({
  page,
}) => {
  await openApp(page, await createUserWithDinner());

  await getButton(page, /^Plan a trip/).click();
  await addCountry(page, 'France');
  await pickDate(page, 'First day', getDateAfter(-3));
  await pickDate(page, 'Last day', getDateAfter(6));
  await getField(page, 'Budget in AUD (optional)').fill('2000');
  await getButton(page, 'Save trip').click();

  await expect(getText(page, '1 purchase')).toBeVisible();
  await expect(getText(page, '$66.00 spent')).toBeVisible();
  await expect(getText(page, '$1.32 cash back')).toBeVisible();
});

test('editing the budget keeps the name and the time zone', async ({
  page,
}) => {
  const keptFields = {
    customName: 'Road trip',
    timeZone: 'America/Chicago',
  };
  const { user, trip } = await openTrip(page, {
    countries: ['US'],
    ...keptFields,
  });

  await getButton(page, 'Edit trip').click();
  await getField(page, 'Budget in AUD (optional)').fill('500');
  await getButton(page, 'Save trip').click();

  await expect(getText(page, '$500 budget')).toBeVisible();
  expect(await callApi(user, 'GET', `/trips/${trip.id}`)).toMatchObject(
    keptFields
  );
});

test('a purchase moves out of its trip', async ({ page }) => {
  await openTrip(page);

  await getButton(page, /^Chez Margot/).click();
  await getButton(page, 'Trip: France').click();
  await getButton(page, 'Not part of a trip').click();
  await getButton(page, 'Back').click();

  await expect(getText(page, '$0.00 spent')).toBeVisible();
});

test('a purchase from another country moves into a trip', async ({ page }) => {
  const user = await createUserWithDinner();
  await createTrip(user, { countries: ['JP'] });
  await openApp(page, user);

  await getButton(page, /^Chez Margot/).click();
  await getButton(page, 'Trip: None').click();
  await getButton(page, /^Japan/).click();
  await getButton(page, 'Back').click();
  await getButton(page, /^Japan/).click();

  await expect(getText(page, '$66.00 spent')).toBeVisible();
});

test('a trip is deleted even if its form has unsaved changes', async ({
  page,
}) => {
  await openTrip(page);
  await getButton(page, 'Edit trip').click();
  await getField(page, 'Trip name (optional)').fill('Paris');

  await getButton(page, 'Delete trip').click();
  await getButton(page, 'Delete').click();

  await expect(getButton(page, /^Plan a trip/)).toBeVisible();
});

test('the wrap-up swaps leftover currency back to AUD', async ({ page }) => {
  const user = await createUserWithDinner();
  await createEndedTrip(user);
  await openApp(page, user);

  await getButton(page, /^Wrap up your trip/).click();
  await getButton(page, /^€60.00/).click();
  await getButton(page, 'Confirm').click();
  await getButton(page, 'Done').click();

  await expect(getText(page, 'All settled')).toBeVisible();
  await expect(getButton(page, /left over/)).toBeHidden();
});
