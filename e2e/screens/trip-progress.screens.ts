import { test } from '@playwright/test';
import { getButton, getText, openApp } from '../support/app';
import { DAY_MS, getDateAfter } from '../support/dates';
import { createSplit } from '../support/payments';
import { reportToken } from '../support/phoneWallets';
import {
  TYPICAL_USER,
  captureScreen,
  failRequests,
  stallRequests,
} from '../support/screenshots';
import { createUser, payWithCard } from '../support/server';
import {
  addPersonalExpense,
  createEndedTrip,
  createTrip,
  createUpcomingTrip,
  payForBooking,
} from '../support/trips';

const EXPENSES = [
  { category: 'accommodation', amount: '640.00', dayOffset: -8 },
  { category: 'food', amount: '310.50', dayOffset: -6 },
  { category: 'transport', amount: '142.00', dayOffset: -4 },
  { category: 'drinks', amount: '66.00', dayOffset: -3 },
];

test('a trip before departure', async ({ page }) => {
  const user = await createUser(TYPICAL_USER);
  await reportToken(user);
  await payForBooking(user);
  await createUpcomingTrip(user);
  await createUpcomingTrip(user, {
    countries: ['TH', 'LA', 'VN'],
    startDate: getDateAfter(3),
    endDate: getDateAfter(9),
  });
  await openApp(page, user);
  await getButton(page, /^Thailand/).click();
  await getText(page, 'Tap to pay').waitFor();
  await captureScreen(page, 'trip-before-late');
  await getButton(page, 'Back').click();
  await getButton(page, 'See all: Next trip').click();
  await getButton(page, /^Japan/).click();
  await getText(page, 'Tap to pay').waitFor();
  await captureScreen(page, 'trip-before');
});

test('a checklist loading and failing', async ({ page }) => {
  const user = await createUser(TYPICAL_USER);
  const path = `/trips/${(await createUpcomingTrip(user)).id}/checklist`;
  await failRequests(page, path);
  await openApp(page, user);
  await getButton(page, /^Japan/).click();
  await getButton(page, 'Retry').waitFor();
  await captureScreen(page, 'trip-before-error');
  await stallRequests(page, path);
  await getButton(page, 'Retry').click();
  await captureScreen(page, 'trip-before-loading');
});

test('an overspent day with little money left', async ({ page }) => {
  const user = await createUser({ balances: { AUD: '112' } });
  await createTrip(user, { budgetAUD: '400' });
  await payWithCard(user);
  await createSplit(await createUser(), [user]);
  await createSplit(await createUser(), [user]);
  await openApp(page, user);
  await getText(page, /over today$/).waitFor();
  await captureScreen(
    page,
    'trip-during-home-warnings',
    getText(page, /At this pace/)
  );
  await getButton(page, /^France/).click();
  await getText(page, 'Daily spend').waitFor();
  await captureScreen(
    page,
    'trip-during-warnings',
    getText(page, 'Daily spend')
  );
});

test('a trip that is offline on a later day', async ({ page, context }) => {
  const user = await createUser(TYPICAL_USER);
  await createTrip(user);
  await payWithCard(user);
  await openApp(page, user);
  await getText(page, /left today$/).waitFor();
  await context.setOffline(true);
  await page.clock.setFixedTime(Date.now() + DAY_MS);
  await getText(page, /^Today's figures/).waitFor();
  await captureScreen(page, 'trip-during-home-outdated');
  await getButton(page, /^France/).click();
  await getText(page, 'Total spent').waitFor();
  await captureScreen(page, 'trip-during-outdated');
});

test('a wrap-up with costs', async ({ page }) => {
  const user = await createUser(TYPICAL_USER);
  await createEndedTrip(user);
  for (const { dayOffset, ...expense } of EXPENSES) {
    await addPersonalExpense(user, {
      ...expense,
      date: getDateAfter(dayOffset),
    });
  }
  const owner = await createUser({ legalName: 'Priya Shah' });
  await createSplit(owner, [user], {
    title: 'Last dinner',
    currency: 'EUR',
    total: '96.00',
  });
  await openApp(page, user);
  await getButton(page, /^Wrap up/).click();
  await getText(page, 'Finish up').waitFor();
  await captureScreen(page, 'trip-after');
});
