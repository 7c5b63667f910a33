import { getButton } from './app';
import { getDateAfter } from './dates';
import { callApi } from './server';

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

export function createEndedTrip(user) {
  return createTrip(user, {
    startDate: getDateAfter(-9),
    endDate: getDateAfter(-2),
  });
}

export async function addCountry(page, name) {
  await getButton(page, 'Add a country').click();
  await getButton(page, name).click();
}
