import { expect, test } from '@playwright/test';
import { getButton, getField, getText, openApp } from './support/app';
import { pickDate } from './support/datePicker';
import { getDateAfter } from './support/dates';
import { createGroup, openGroup } from './support/groups';
import {
  callApi,
  createUser,
  payWithCard,
  sendCardEvent,
} from './support/server';
import { createTrip } from './support/trips';

let mia;
let group;

async function listMemberStates() {
  const { members } = await callApi(mia, 'GET', `/groups/${group.id}`);
  return members.map(({ state }) => state);
}

async function openMember(page, name) {
  await openGroup(page, mia, group);
  await getButton(page, 'People').click();
  await getButton(page, new RegExp(`^${name}`)).click();
}

async function inviteJack() {
  const jack = await createUser({ legalName: 'Jack Lee' });
  await callApi(mia, 'POST', `/groups/${group.id}/members`, {
    name: 'Jack',
    mobile: jack.mobile,
  });
  return jack;
}

test.beforeEach(async () => {
  mia = await createUser({ balances: { EUR: '100' } });
  group = await createGroup(mia, []);
});

test('a user who declines stays as a guest', async ({ page }) => {
  await openApp(page, await inviteJack());
  await getButton(page, 'Split').click();

  await getButton(page, 'Decline').click();
  await getButton(page, 'Decline invitation').click();

  await expect.poll(listMemberStates).toEqual(['active', 'guest', 'guest']);
});

test('a withdrawn invitation leaves a guest', async ({ page }) => {
  await inviteJack();
  await openMember(page, 'Jack');

  await getButton(page, /^Withdraw the invitation/).click();

  await expect.poll(listMemberStates).toEqual(['active', 'guest', 'guest']);
});

test('a member with no balance can be removed', async ({ page }) => {
  await inviteJack();
  await openMember(page, 'Sam');

  await getButton(page, /^Remove from group/).click();
  await getButton(page, 'Remove').click();

  await expect(getButton(page, /^Jack/)).toBeVisible();
  await expect(getButton(page, /^Sam/)).toBeHidden();
});

test('a guest can be renamed', async ({ page }) => {
  await openMember(page, 'Sam');

  await getButton(page, /^Change name/).click();
  await getField(page, 'Name').fill('Samantha');
  await getButton(page, 'Save').click();

  await expect(getText(page, 'Samantha')).toBeVisible();
});

test('a group can be linked to a trip', async ({ page }) => {
  const trip = await createTrip(mia, { countries: ['FR'] });
  await openGroup(page, mia, group);
  await getButton(page, 'Group settings').click();

  await getButton(page, /^Trip/).click();
  await getButton(page, /^France/).click();

  await expect
    .poll(() => callApi(mia, 'GET', `/groups/${group.id}/trip`))
    .toMatchObject({ trip: { id: trip.id } });
});

test('an expense is listed under its chosen date', async ({ page }) => {
  await openGroup(page, mia, group);
  await getButton(page, 'Add').click();
  await getField(page, 'Amount').fill('12');

  await pickDate(page, 'Date', getDateAfter(-5));
  await getButton(page, 'Save').click();

  await expect
    .poll(() => callApi(mia, 'GET', `/groups/${group.id}`))
    .toMatchObject({ expenses: { results: [{ date: getDateAfter(-5) }] } });
});

test('a shared purchase shows its refund', async ({ page }) => {
  const authorizationRef = await payWithCard(mia);
  await openGroup(page, mia, group);
  await getButton(page, /^1 purchase to share/).click();
  await getButton(page, 'Share Chez Margot, €40.00').click();
  await getButton(page, 'Back').click();
  await getText(page, /^1 expense/).waitFor();

  await sendCardEvent(mia, { type: 'refund', authorizationRef });

  await expect(getText(page, 'Refunded in full')).toBeVisible();
});
