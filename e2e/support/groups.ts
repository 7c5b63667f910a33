import { randomUUID } from 'node:crypto';
import { getButton, getField, openApp } from './app';
import { getDateAfter } from './dates';
import { callApi } from './server';

/** Creates "Japan crew", with `creator`, then `users`, who accept, then a guest. */
export async function createGroup(
  creator,
  users,
  { name = 'Japan crew', guestName = 'Sam' } = {}
) {
  const invitees = users.map(({ mobile }) => ({ name: 'Friend', mobile }));
  const group = await callApi(creator, 'POST', '/groups', {
    name,
    members: [...invitees, { name: guestName }],
  });
  for (const user of users) {
    await callApi(user, 'POST', `/groups/${group.id}/accept`);
  }
  return group;
}

/** Creates an expense, by default ¥18,000 that `author` paid today for the whole group. */
export function createExpense(author, group, fields = {}) {
  return callApi(author, 'POST', '/expenses', {
    id: randomUUID(),
    groupId: group.id,
    title: 'Izakaya',
    amount: '18000',
    currency: 'JPY',
    category: 'food',
    date: getDateAfter(0),
    ...fields,
  });
}

export async function openGroup(page, user, group) {
  await openApp(page, user);
  await page.goto(`/groups/${group.id}`);
}

export async function selectCurrency(page, currency) {
  await getButton(page, /^Amount currency/).click();
  await page.getByRole('searchbox').fill(currency);
  await getButton(page, new RegExp(`^${currency}`)).click();
  await page.getByRole('searchbox').waitFor({ state: 'hidden' });
}

/** Adds an expense to the open group. */
export async function addExpense(page, { title, amount }) {
  await getButton(page, 'Add').click();
  await getField(page, 'Amount').fill(amount);
  await getField(page, "What's it for?").fill(title);
  await getButton(page, 'Save').click();
}
