import { test } from '@playwright/test';
import { getButton, getField, getText, openApp } from '../support/app';
import { getDateAfter } from '../support/dates';
import { createExpense, createGroup } from '../support/groups';
import { captureScreen } from '../support/screenshots';
import { createUser, payWithCard } from '../support/server';
import {
  addCountry,
  addPersonalExpense,
  createTrip,
  holdDeposit,
  payForBooking,
  withdrawCash,
} from '../support/trips';

const FUNDED_USER = { balances: { AUD: '4000' } };

test('costs, deposits and cash', async ({ page, context }) => {
  const user = await createUser(FUNDED_USER);
  await createTrip(user);
  await withdrawCash(user);
  await payWithCard(user);
  await holdDeposit(user);
  await addPersonalExpense(user);
  await createExpense(user, await createGroup(user, []), {
    title: 'Taxi from the airport with all of the luggage and both bicycles',
    amount: '68.00',
    currency: 'EUR',
    category: 'transport',
    paymentMethod: 'card',
  });
  await openApp(page, user);
  await getButton(page, /^France/).click();
  await getText(page, 'Deposits on hold').waitFor();
  await captureScreen(page, 'trip-costs-deposits-and-cash');
  await captureScreen(page, 'trip-costs-list', getButton(page, /^BNP/i));
  await getButton(page, /^Market picnic/).click();
  const tripRow = getButton(page, 'Trip: France');
  await captureScreen(page, 'trip-costs-expense', tripRow);
  await getButton(page, 'Back').click();

  await getButton(page, /^Count your cash/).click();
  await getButton(page, 'Save count').click();
  await captureScreen(page, 'trip-costs-count-error');
  const amountField = getField(page, 'Cash you have now, in EUR');
  await amountField.fill('85');
  await captureScreen(page, 'trip-costs-count-surplus');
  await amountField.fill('42.50');
  await captureScreen(page, 'trip-costs-count-missing');
  await getButton(page, /^Where did/).click();
  await captureScreen(page, 'trip-costs-count-categories');
  await getButton(page, 'Drinks').click();
  await context.setOffline(true);
  await getText(page, /^You're offline/).waitFor();
  await captureScreen(page, 'trip-costs-count-offline');
});

test('suggested bookings', async ({ page }) => {
  const user = await createUser(FUNDED_USER);
  await payForBooking(user);
  await payForBooking(user, 'Grand Hôtel de la Plage et des Bains', '7011');
  const dates = { startDate: getDateAfter(12), endDate: getDateAfter(25) };
  await createTrip(user, dates);
  await openApp(page, user);
  await getButton(page, /^France/).click();
  const addButton = getButton(page, /^Add Southerly/);
  await captureScreen(page, 'trip-costs-bookings', addButton);
});

test("the trip form's time zone", async ({ page }) => {
  await openApp(page, await createUser(FUNDED_USER));
  await getButton(page, /^Plan a trip/).click();
  await addCountry(page, 'Indonesia');
  const field = getButton(page, 'Time zone: Bali');
  await captureScreen(page, 'trip-costs-time-zone', field);
});
