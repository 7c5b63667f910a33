import { expect, test } from '@playwright/test';
import { getButton, getField, getText, openApp, openTab } from '../support/app';
import { getDateAfter } from '../support/dates';
import {
  addExpense,
  createExpense,
  createGroup,
  openGroup,
} from '../support/groups';
import { createSplit, selectPerson } from '../support/payments';
import { TOKYO_TRAIN } from '../support/purchases';
import {
  EXTREME_USER,
  TYPICAL_USER,
  captureScreen,
  failRequests,
  stallRequests,
} from '../support/screenshots';
import { callApi, createUser, payWithCard } from '../support/server';
import { createTrip } from '../support/trips';

// The day from today, the payer's index in the group, and the price in JPY.
const EXPENSES = [
  [-2, 3, 'Museum', 'other', '15200', 'card'],
  [-1, 2, 'Hakone ryokan', 'accommodation', '120000', 'card'],
  [-1, 0, 'Taxi', 'transport', '2400', 'cash'],
  [-1, 1, 'Izakaya', 'food', '18000', 'card'],
];

async function createTripGroup() {
  const mia = await createUser({ ...TYPICAL_USER, legalName: 'Mia Tran' });
  const jack = await createUser({ legalName: "Jack O'Brien" });
  const priya = await createUser({ legalName: 'Priya Sharma' });
  const trip = await createTrip(mia, { countries: ['JP'] });
  const group = await createGroup(mia, [jack, priya]);
  await callApi(mia, 'PUT', `/groups/${group.id}/trip`, { tripId: trip.id });
  let lastExpense;
  for (const [
    dayOffset,
    payerIndex,
    title,
    category,
    amount,
    paymentMethod,
  ] of EXPENSES) {
    lastExpense = await createExpense(mia, group, {
      title,
      category,
      amount,
      paymentMethod,
      date: getDateAfter(dayOffset),
      payerMemberId: group.members[payerIndex].id,
    });
  }
  return { mia, jack, group, lastExpense };
}

test('groups: overview, a new group and personal expenses', async ({
  page,
}) => {
  const { mia, jack } = await createTripGroup();
  await createSplit(jack, [mia]);
  await createSplit(jack, [mia], {
    title: 'Airport taxi',
    total: '48',
    currency: 'AUD',
  });
  await createExpense(
    mia,
    {},
    { title: 'Postcards', amount: '900', category: 'other' }
  );
  await openApp(page, mia);
  await getButton(page, 'Split').click();
  await expect(getButton(page, /^Japan crew/)).toBeVisible();
  await captureScreen(page, 'groups-overview');
  await callApi(jack, 'POST', '/groups', {
    name: 'Ski week',
    members: [{ name: 'Mia', mobile: mia.mobile }],
  });
  await expect(getButton(page, 'Join')).toBeVisible();
  await captureScreen(page, 'groups-invitation');
  await getButton(page, /^Personal expenses/).click();
  await expect(getText(page, 'Postcards')).toBeVisible();
  await captureScreen(page, 'groups-personal');
  await getButton(page, 'Back').click();
  await getButton(page, 'New group').click();
  await getButton(page, 'Create group').click();
  await captureScreen(page, 'groups-create-invalid');
  await getField(page, 'Group name').fill('Osaka weekend');
  await getButton(page, /^Invite people/).click();
  await selectPerson(page, jack.mobile);
  await getButton(page, 'Done').click();
  await getButton(page, /^Add a guest/).click();
  await getField(page, "Guest's name").fill('Sam');
  await captureScreen(page, 'groups-create');
});

test('groups: a group and a new expense', async ({ page }) => {
  const { mia, group } = await createTripGroup();
  await payWithCard(mia);
  await payWithCard(mia, TOKYO_TRAIN);
  await openGroup(page, mia, group);
  await expect(getText(page, 'Izakaya')).toBeVisible();
  await captureScreen(page, 'groups-group');
  await getButton(page, /purchases to share/).click();
  await getButton(page, /^Chez Margot/).click();
  await captureScreen(page, 'groups-add-purchase');
  await getButton(page, 'Close').click();
  await getButton(page, /^Share Narita Express/).click();
  await expect(getText(page, 'Shared')).toBeVisible();
  await captureScreen(page, 'groups-purchases');
  await getButton(page, 'Back').click();
  await getButton(page, 'Add').click();
  await getField(page, 'Amount').fill('2400');
  await getButton(page, 'Transport').click();
  await getField(page, "What's it for?").fill('Taxi');
  await page.getByRole('checkbox', { name: 'Priya' }).click();
  await captureScreen(page, 'groups-add');
  await getButton(page, /^Paid by/).click();
  await captureScreen(page, 'groups-add-payer');
  await getButton(page, 'Sam').click();
  await getButton(page, /^Rate/).click();
  await getField(page, 'JPY for 1 AUD').fill('92.5');
  await getButton(page, /^Change: Shared/).click();
  await getButton(page, /^By weights/).click();
  await captureScreen(
    page,
    'groups-add-weights',
    getField(page, 'Weight for Sam')
  );
  await getButton(page, /^Change: Shared/).click();
  await getButton(page, /^By amounts/).click();
  await getButton(page, 'Save').click();
  await getField(page, 'Share for Sam').fill('1500');
  await captureScreen(
    page,
    'groups-add-amounts',
    getField(page, 'Share for Sam')
  );
});

test('groups: an expense, a conflict and the changes', async ({ page }) => {
  const { mia, jack, group, lastExpense } = await createTripGroup();
  await openGroup(page, mia, group);
  await getButton(page, /^Izakaya/).click();
  await expect(getText(page, 'You added Izakaya')).toBeVisible();
  await captureScreen(page, 'groups-expense');
  await getButton(page, 'Edit expense').click();
  await getField(page, "What's it for?").fill('Izakaya in Ebisu');
  await callApi(jack, 'PATCH', `/expenses/${lastExpense.id}`, {
    version: lastExpense.version,
    amount: '21000',
  });
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Load the latest version')).toBeVisible();
  await captureScreen(page, 'groups-conflict');
  await getButton(page, 'Load the latest version').click();
  await getButton(page, 'Save').click();
  await captureScreen(
    page,
    'groups-expense-history',
    getButton(page, 'Delete expense')
  );
  await getButton(page, 'Delete expense').click();
  await getButton(page, 'Delete').click();
  await getButton(page, 'Group settings').click();
  await captureScreen(page, 'groups-settings');
  await getButton(page, /^Group name/).click();
  await getField(page, 'Group name').fill('Japan 2027');
  await captureScreen(page, 'groups-rename');
  await getButton(page, 'Save').click();
  await getButton(page, /^Changes/).click();
  await expect(getText(page, 'You renamed the group')).toBeVisible();
  await captureScreen(page, 'groups-changes');
});

test('groups: people and settling up', async ({ page }) => {
  const { mia, group } = await createTripGroup();
  await openGroup(page, mia, group);
  await getButton(page, 'Settle up').click();
  await captureScreen(page, 'groups-settle-up');
  await getButton(page, /^Pay Priya/).click();
  await captureScreen(page, 'groups-pay');
  await getButton(page, 'Close').click();
  await getButton(page, /^Sam pays Priya/).click();
  await captureScreen(page, 'groups-suggestion-actions');
  await getButton(page, 'Mark as paid').click();
  await getButton(page, 'Record payment').click();
  await getButton(page, 'I paid another way').click();
  await captureScreen(page, 'groups-record-payment');
  await getButton(page, 'Record payment').click();
  await getButton(page, /^Sam paid Priya/).click();
  await getButton(page, 'Reject payment').click();
  await captureScreen(page, 'groups-payments', getText(page, 'Rejected'));
  await getButton(page, 'Back').click();
  await getButton(page, 'People').click();
  await getButton(page, 'Add people').click();
  await getButton(page, /^Add a guest/).click();
  await getField(page, "Guest's name").fill('Noah');
  await getButton(page, 'Add to group').click();
  await expect(getButton(page, /^Noah/)).toBeVisible();
  await captureScreen(page, 'groups-people');
  await getButton(page, /^Sam/).click();
  await captureScreen(page, 'groups-guest');
  await getButton(page, 'Turn off their link').click();
  await getButton(page, 'Turn off').click();
  await expect(getButton(page, 'Create and share a new link')).toBeVisible();
  await getButton(page, /^Invite to Curlew/).click();
  await captureScreen(page, 'groups-invite-guest');
});

test('groups: the trip and account closure', async ({ page }) => {
  const { mia } = await createTripGroup();
  await openApp(page, mia);
  await getButton(page, /^Japan/).click();
  await captureScreen(page, 'groups-trip', getButton(page, /^Japan crew/));
  await getButton(page, /^Wrap up your trip/).click();
  await captureScreen(
    page,
    'groups-wrap-up',
    getButton(page, /^Settle up with/)
  );
  await page.goto('/');
  await openTab(page, 'Profile');
  await getButton(page, 'Close account').click();
  await expect(getButton(page, 'Settle up')).toBeVisible();
  await captureScreen(page, 'groups-closure');
});

test('groups: empty, offline and rejected', async ({ page, context }) => {
  const [mia, jack] = [
    await createUser(),
    await createUser({ legalName: "Jack O'Brien" }),
  ];
  const group = await createGroup(mia, [jack]);
  await openGroup(page, mia, group);
  await expect(getText(page, 'No expenses yet')).toBeVisible();
  await captureScreen(page, 'groups-empty');
  await context.setOffline(true);
  await addExpense(page, { title: 'Ferry', amount: '36' });
  await captureScreen(page, 'groups-offline');
  await callApi(jack, 'DELETE', `/group-members/${group.members[2].id}`);
  await context.setOffline(false);
  await expect(getButton(page, /Not added/)).toBeVisible();
  await captureScreen(page, 'groups-rejected');
  await getButton(page, /Not added/).click();
  await captureScreen(page, 'groups-rejected-form');
  await getButton(page, 'Save').click();
  await expect(getText(page, 'You paid $36.00 cash')).toBeVisible();
});

test('groups: long names and amounts, loading and error', async ({ page }) => {
  const user = await createUser(EXTREME_USER);
  const longName = EXTREME_USER.legalName.slice(0, 40);
  const group = await createGroup(user, [await createUser(EXTREME_USER)], {
    name: longName,
    guestName: longName,
  });
  await createExpense(user, group, {
    title: longName,
    amount: '125000000',
    currency: 'IDR',
    payerMemberId: group.members[1].id,
  });
  await failRequests(page, `/groups/${group.id}`);
  await openGroup(page, user, group);
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'groups-error');
  await stallRequests(page, `/groups/${group.id}`);
  await getButton(page, 'Retry').click();
  await captureScreen(page, 'groups-loading');
  await page.unrouteAll();
  await page.goto(`/groups/${group.id}`);
  await expect(getButton(page, /your share/)).toBeVisible();
  await captureScreen(page, 'groups-group-extreme');
  await getButton(page, 'Settle up').click();
  await captureScreen(page, 'groups-settle-up-extreme');
  await getButton(page, 'Back').click();
  await getButton(page, /your share/).click();
  await getButton(page, 'Edit expense').click();
  await captureScreen(
    page,
    'groups-edit-extreme',
    page.getByRole('checkbox').last()
  );
});
