import { randomUUID } from 'node:crypto';
import { getButton } from './app';
import { getDateAfter } from './dates';
import { callApi, payWithCard, sendCardEvent } from './server';

/** Creates a trip, by default one in France that is under way. */
export function createTrip(user, fields = {}) {
  return callApi(user, 'POST', '/trips', {
    countries: ['FR'],
    startDate: getDateAfter(-3),
    endDate: getDateAfter(6),
    budgetAUD: '2000',
    ...fields,
  });
}

export function createUpcomingTrip(user, fields = {}) {
  return createTrip(user, {
    countries: ['JP'],
    startDate: getDateAfter(14),
    endDate: getDateAfter(27),
    ...fields,
  });
}

export function createEndedTrip(user) {
  return createTrip(user, {
    startDate: getDateAfter(-9),
    endDate: getDateAfter(-2),
  });
}

export async function addCountry(page, name) {
  await getButton(page, 'Add a country').click();
  await page.getByRole('searchbox').fill(name);
  await getButton(page, name).click();
  await page.getByRole('searchbox').waitFor({ state: 'hidden' });
}

/** Withdraws EUR 100 for AUD 165 in Paris. */
export function withdrawCash(user, fields = {}) {
  return payWithCard(user, {
    localAmount: '100.00',
    billingAmount: '165.00',
    paymentChannel: 'atm',
    merchant: {
      name: 'BNP PARIBAS',
      city: 'Paris',
      country: 'FR',
      mcc: '6011',
    },
    ...fields,
  });
}

/** Holds AUD 675 at a hotel in Paris. */
export function holdDeposit(user) {
  return sendCardEvent(user, {
    localAmount: '409.09',
    billingAmount: '675.00',
    merchant: {
      name: 'Hôtel du Canal',
      city: 'Paris',
      country: 'FR',
      mcc: '7011',
    },
  });
}

/** Pays online in AUD, by default for a flight. */
export function payForBooking(user, name = 'Southerly Air', mcc = '4511') {
  return payWithCard(user, {
    localAmount: '1240.00',
    localCurrency: 'AUD',
    billingAmount: '1240.00',
    paymentChannel: 'online',
    merchant: { name, city: 'Sydney', country: 'AU', mcc },
  });
}

/** Adds a personal expense, by default EUR 30 of food in cash today. */
export function addPersonalExpense(user, fields = {}) {
  return callApi(user, 'POST', '/expenses', {
    id: randomUUID(),
    title: 'Market picnic',
    amount: '30.00',
    currency: 'EUR',
    category: 'food',
    date: new Date().toLocaleDateString('en-CA', { timeZone: 'Europe/Paris' }),
    ...fields,
  });
}
