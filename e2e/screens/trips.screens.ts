import { expect, test } from '@playwright/test';
import {
  getButton,
  getField,
  getText,
  openApp,
  openAppAsNewUser,
} from '../support/app';
import { pickDate } from '../support/datePicker';
import { getDateAfter } from '../support/dates';
import { openProfileLink } from '../support/profile';
import {
  EXTREME_PURCHASE,
  EXTREME_USER,
  TYPICAL_USER,
  captureScreen,
  failRequests,
  stallRequests,
} from '../support/screenshots';
import { openAppAsSeededMainUser } from '../support/seededUsers';
import { createUser, payWithCard } from '../support/server';
import { addCountry, createEndedTrip, createTrip } from '../support/trips';

async function captureWhenVisible(page, text, name) {
  // A refetch can replace an error's element during the scroll.
  await expect(() => getText(page, text).scrollIntoViewIfNeeded()).toPass();
  await captureScreen(page, name);
}

test('a trip under way', async ({ page, context }) => {
  // Only the seeded main user has purchases on earlier days.
  await openAppAsSeededMainUser(page);
  await captureWhenVisible(page, /^France · day/, 'trips-home-active');
  await openProfileLink(page, 'Trips');
  await captureWhenVisible(page, 'Past trips', 'trips-list');
  await getButton(page, /^France/).click();
  await captureWhenVisible(page, 'Daily spend', 'trips-detail');
  await getButton(page, /^Wrap up/).click();
  await captureWhenVisible(page, 'Finish up', 'trips-wrap-up');
  await getButton(page, 'Back').click();
  await getButton(page, /^Chez Margot/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'trips-detail-purchases');
  await getButton(page, /^Chez Margot/).click();
  await getButton(page, /^Trip:/).click();
  await captureScreen(page, 'trips-move-purchase');
  // A response that arrives after `setOffline` would mean online.
  await page.reload({ waitUntil: 'networkidle' });
  await context.setOffline(true);
  await getButton(page, /^France/).click();
  await captureWhenVisible(page, /^You're offline/, 'trips-detail-offline');
});

test('planning a trip', async ({ page }) => {
  await openAppAsNewUser(page, TYPICAL_USER);
  await captureWhenVisible(page, 'Plan a trip', 'trips-home-none');
  await openProfileLink(page, 'Trips');
  await captureWhenVisible(page, 'Where to next?', 'trips-list-empty');
  await getButton(page, 'Plan a trip').click();
  await getField(page, 'Budget in AUD (optional)').fill('12.345');
  await getButton(page, 'Save trip').click();
  await captureScreen(page, 'trips-form-errors');
  await getButton(page, 'Add a country').click();
  await captureWhenVisible(page, 'Albania', 'trips-countries');
  await page.getByRole('searchbox').fill('Phuket');
  await captureScreen(page, 'trips-countries-search');
  await getButton(page, 'Thailand').click();
  await page.getByRole('searchbox').waitFor({ state: 'hidden' });
  await addCountry(page, 'Vietnam');
  await pickDate(page, 'First day', getDateAfter(20));
  await pickDate(page, 'Last day', getDateAfter(40));
  await getField(page, 'Budget in AUD (optional)').fill('3000');
  await captureScreen(page, 'trips-form');
  await getButton(page, 'Save trip').click();
  await captureWhenVisible(page, 'No costs yet', 'trips-detail-upcoming');
  await getButton(page, 'Edit trip').click();
  await getButton(page, 'Delete trip').click();
  await captureScreen(page, 'trips-delete');
  await page.reload();
  await captureWhenVisible(page, 'Next trip', 'trips-home-upcoming');
});

test('trips with long names and amounts', async ({ page }) => {
  const user = await createUser(EXTREME_USER);
  await payWithCard(user);
  await payWithCard(user, EXTREME_PURCHASE);
  await createTrip(user, { budgetAUD: '50' });
  await createTrip(user, { countries: ['JP'], budgetAUD: null });
  await createTrip(user, {
    countries: ['ID', 'VN', 'TH'],
    customName: 'The long way round South-East Asia with the whole family',
    endDate: getDateAfter(90),
    budgetAUD: '987654.32',
  });
  await openApp(page, user);
  await openProfileLink(page, 'Trips');
  await captureWhenVisible(page, 'Now', 'trips-list-long');
  await getButton(page, /^The long way/).click();
  await captureWhenVisible(page, 'Weekly spend', 'trips-detail-long');
  await getButton(page, /^Wrap up/).click();
  await captureWhenVisible(page, 'Finish up', 'trips-wrap-up-long');
  await getButton(page, 'Back').click();
  await getButton(page, 'Back').click();
  await getButton(page, /^France/).click();
  await captureWhenVisible(page, 'Over budget by', 'trips-detail-over-budget');
  await getButton(page, 'Back').click();
  await getButton(page, /^Japan/).click();
  await captureWhenVisible(page, 'No costs yet', 'trips-detail-no-budget');
});

test('a trip that has ended', async ({ page }) => {
  const user = await createUser({ balances: { AUD: '420' } });
  await createEndedTrip(user);
  await openApp(page, user);
  await captureWhenVisible(page, 'Welcome back', 'trips-home-ended');
  await getButton(page, /^Wrap up/).click();
  await captureWhenVisible(page, 'All settled', 'trips-wrap-up-empty');
});

test('trips loading and failing', async ({ page }) => {
  await stallRequests(page, '/trips');
  await openAppAsNewUser(page);
  await openProfileLink(page, 'Trips');
  await captureScreen(page, 'trips-list-loading');
  await failRequests(page, '/trips');
  await page.reload();
  await openProfileLink(page, 'Trips');
  await captureWhenVisible(page, 'Retry', 'trips-list-error');
});

test('a trip loading and failing', async ({ page }) => {
  await openAppAsSeededMainUser(page);
  await openProfileLink(page, 'Trips');
  await failRequests(page, '/trips/');
  await getButton(page, /^France/).click();
  await getButton(page, /^Wrap up/).click();
  await captureWhenVisible(
    page,
    "We couldn't load this",
    'trips-wrap-up-error'
  );
  await getButton(page, 'Back').click();
  await getButton(page, 'Back').click();
  await getButton(page, /^Japan/).click();
  await captureWhenVisible(page, 'Retry', 'trips-detail-error');
  await stallRequests(page, '/trips/');
  await getButton(page, 'Retry').click();
  await captureScreen(page, 'trips-detail-loading');
});

test('a wrap-up loading', async ({ page }) => {
  const user = await createUser(TYPICAL_USER);
  const { id } = await createEndedTrip(user);
  await stallRequests(page, `/trips/${id}/wrap-up`);
  await openApp(page, user);
  await getButton(page, /^Wrap up/).click();
  await page.getByRole('progressbar', { name: 'Loading' }).waitFor();
  await captureScreen(page, 'trips-wrap-up-loading');
});

test('a wrap-up offline', async ({ page, context }) => {
  const user = await createUser(TYPICAL_USER);
  await createEndedTrip(user);
  await openApp(page, user);
  await getButton(page, /^Wrap up/).click();
  await getText(page, 'All settled').waitFor();
  await context.setOffline(true);
  await captureWhenVisible(page, /^You're offline/, 'trips-wrap-up-offline');
});

test('the trip form loading and failing', async ({ page }) => {
  await failRequests(page, '/trips/options');
  await openAppAsNewUser(page);
  await getButton(page, /^Plan a trip/).click();
  await captureWhenVisible(page, 'Retry', 'trips-form-load-error');
  await stallRequests(page, '/trips/options');
  await getButton(page, 'Retry').click();
  await page.getByRole('progressbar', { name: 'Loading' }).waitFor();
  await captureScreen(page, 'trips-form-loading');
});
