import { getButton, getField, openTab } from './app';
import { callApi } from './server';

const DAY_MS = 24 * 60 * 60 * 1000;

export function getDateAfter(dayCount) {
  return new Date(Date.now() + dayCount * DAY_MS).toISOString().slice(0, 10);
}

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

export async function openProfileLink(page, name) {
  await openTab(page, 'Profile');
  await getButton(page, name).click();
}

export async function addCountry(page, name) {
  await getButton(page, 'Add a country').click();
  await getButton(page, name).click();
}

export async function pickDate(page, label, date) {
  await getButton(page, new RegExp(`^${label}`)).click();
  await getField(page, 'Date (YYYY-MM-DD)').fill(date);
  await getButton(page, 'Set date').click();
}
