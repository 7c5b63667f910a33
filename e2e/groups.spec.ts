import { readFile } from 'node:fs/promises';
import { expect, test } from '@playwright/test';
import { getButton, getField, getText, openApp } from './support/app';
import {
  addExpense,
  createExpense,
  createGroup,
  openGroup,
  selectCurrency,
} from './support/groups';
import { selectPerson } from './support/payments';
import { callApi, createUser, payWithCard } from './support/server';
import { confirmWithPassword } from './support/stepUp';
import { createTrip } from './support/trips';

const API_EXPENSE_COUNT = 24;
const PRICES = [
  { amount: '1001', currency: 'JPY' },
  { amount: '9500', currency: 'KRW' },
  { amount: '7.01', currency: 'EUR' },
];

test('four people record 30 expenses in three currencies, and all end at zero', async ({
  page,
  context,
  browser,
}) => {
  const mia = await createUser({
    legalName: 'Mia Tran',
    balances: { EUR: '400' },
  });
  const jack = await createUser({ legalName: "Jack O'Brien" });
  const priya = await createUser({ legalName: 'Priya Sharma' });
  const jackPage = await browser.newPage();

  const group =
    await test.step('Mia creates the group, with Sam as a guest', async () => {
      await createTrip(mia, { countries: ['JP'] });
      await openApp(page, mia);
      await getButton(page, 'Split').click();
      await getButton(page, 'New group').click();
      await getField(page, 'Group name').fill('Japan crew');
      await getButton(page, /^Invite people/).click();
      for (const { mobile } of [jack, priya]) {
        await selectPerson(page, mobile);
      }
      await getButton(page, 'Done').click();
      await getButton(page, /^Add a guest/).click();
      await getField(page, "Guest's name").fill('Sam');
      await getButton(page, 'Create group').click();
      await expect(getText(page, 'No expenses yet')).toBeVisible();
      return (await callApi(mia, 'GET', '/groups')).groups[0];
    });

  await test.step('Jack and Priya accept', async () => {
    await callApi(priya, 'POST', `/groups/${group.id}/accept`);
    await openApp(jackPage, jack);
    await getButton(jackPage, 'Split').click();
    await getButton(jackPage, 'Join').click();
    await expect(getText(jackPage, 'No expenses yet')).toBeVisible();
  });

  await test.step("Mia adds an expense in the trip's currency with three taps", async () => {
    await getButton(page, 'Add').click();
    await expect(getField(page, 'Amount')).toBeFocused();
    await page.keyboard.type('2400');
    await getButton(page, 'Transport').click();
    await getButton(page, 'Save').click();
    await expect(getText(jackPage, 'Mia paid ¥2,400 cash')).toBeVisible();
  });

  await test.step('Jack adds a hotel in won, by weights', async () => {
    await getButton(jackPage, 'Add').click();
    await selectCurrency(jackPage, 'KRW');
    await getField(jackPage, 'Amount').fill('900000');
    await getButton(jackPage, /^Change: Shared/).click();
    await getButton(jackPage, /^By weights/).click();
    await getField(jackPage, 'Weight for You').click();
    await getField(jackPage, 'Weight for You').fill('2');
    await getButton(jackPage, 'Save').click();
    await expect(getText(page, 'Jack paid ₩900,000 cash')).toBeVisible();
  });

  await test.step('Mia shares a card purchase in euros', async () => {
    await payWithCard(mia);
    await getButton(page, /^1 purchase to share/).click();
    await getButton(page, 'Share Chez Margot, €40.00').click();
    await getButton(page, 'Back').click();
    await expect(getText(page, 'You paid €40.00')).toBeVisible();
  });

  await test.step('Mia adds three expenses offline, while the others add the rest', async () => {
    await context.setOffline(true);
    for (const title of ['Ramen', 'Locker', 'Shrine']) {
      await addExpense(page, { title, amount: '700' });
    }
    await expect(getButton(page, /Waiting to send/)).toHaveCount(3);
    for (let index = 0; index < API_EXPENSE_COUNT; index += 1) {
      await createExpense(index % 2 ? jack : priya, group, {
        ...PRICES[index % PRICES.length],
        payerMemberId: group.members[index % group.members.length].id,
      });
    }
    await context.setOffline(false);
    await expect(getText(page, /^30 expenses/)).toBeVisible();
  });

  await test.step('Mia pays Jack from her euro wallet', async () => {
    await getButton(page, 'Settle up').click();
    await expect(getText(page, '3 payments settle everything')).toBeVisible();
    await getButton(page, /^Pay Jack \$/).click();
    await getButton(page, /^Confirm and pay €/).click();
    await confirmWithPassword(page, mia);
    await getButton(page, 'Done').click();
  });

  await test.step('Jack records cash from Priya and Sam', async () => {
    await getButton(jackPage, 'Settle up').click();
    for (const name of ['Priya', 'Sam']) {
      await getButton(jackPage, new RegExp(`^${name} pays you`)).click();
      await getButton(jackPage, 'Mark as paid').click();
      await getButton(jackPage, 'Record payment').click();
    }
  });

  await expect(getText(page, "Everyone's settled up")).toBeVisible();
  expect(await callApi(mia, 'GET', `/groups/${group.id}`)).toMatchObject({
    expenseCount: 30,
    members: Array(4).fill({ balanceAUD: '0.00' }),
  });
  await jackPage.close();
});

test.describe('a group with a guest', () => {
  let mia;
  let group;

  test.beforeEach(async ({ page }) => {
    mia = await createUser({ balances: { EUR: '100' } });
    group = await createGroup(mia, []);
    await openGroup(page, mia, group);
  });

  test('the guest joins from a notification and takes over their history', async ({
    page,
    browser,
  }) => {
    const sam = await createUser({ legalName: 'Sam Lee' });
    await createExpense(mia, group, { amount: '50', currency: 'AUD' });
    await getButton(page, 'People').click();
    await getButton(page, /^Sam/).click();
    await getButton(page, /^Invite to Curlew/).click();
    await getButton(page, 'Choose their number').click();
    await selectPerson(page, sam.mobile);
    await getButton(page, 'Send invitation').click();
    await expect(getText(page, 'Invitation sent to Sam L.')).toBeVisible();

    const samPage = await browser.newPage();
    await openApp(samPage, sam);
    await getButton(samPage, /^Inbox/).click();
    await getButton(samPage, /Japan crew/).click();
    await getButton(samPage, 'Join').click();

    await expect(getButton(samPage, /^Izakaya/)).toContainText('−$25.00');
    await samPage.close();
  });

  test('a shared purchase links to its expense instead of offering a split', async ({
    page,
  }) => {
    await payWithCard(mia);
    await getButton(page, /^1 purchase to share/).click();
    await getButton(page, /^Chez Margot/).click();
    await getButton(page, 'Save').click();
    await getButton(page, 'Back').click();

    await getButton(page, /You paid €40\.00/).click();
    await getButton(page, /^See the purchase/).click();

    await expect(getButton(page, /^See the shared expense/)).toBeVisible();
    await expect(getButton(page, /^Split this/)).toBeHidden();
  });

  test('the export is a CSV of its expenses', async ({ page }) => {
    await createExpense(mia, group);
    await getButton(page, 'Group settings').click();
    const downloadPromise = page.waitForEvent('download');

    await getButton(page, /^Export to CSV/).click();

    const download = await downloadPromise;
    expect(await readFile(await download.path(), 'utf8')).toContain('Izakaya');
  });

  test('leaving closes its screens', async ({ page }) => {
    await getButton(page, 'Group settings').click();
    await getButton(page, 'Leave group').click();
    await getButton(page, 'Leave').click();

    await expect(getButton(page, 'Split')).toBeVisible();
  });
});
