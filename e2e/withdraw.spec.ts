import { expect, test } from '@playwright/test';
import { getButton, getField, getText, openApp, openTab } from './support/app';
import { CLOSED_ACCOUNT_NUMBER } from './support/payments';
import { callApi, callServer, createUser } from './support/server';
import { confirmWithPassword } from './support/stepUp';
import { createEndedTrip } from './support/trips';
import {
  fillOwnAccount,
  openWithdraw,
  pressWithdraw,
  setOwnAccount,
} from './support/withdrawals';

async function listFundedWallets(user) {
  const wallets = await callApi(user, 'GET', '/wallets');
  return wallets
    .filter(({ balance }) => Number(balance) !== 0)
    .map(({ currency, balance }) => `${currency} ${balance}`);
}

async function confirmWithdrawal(page, user) {
  await pressWithdraw(page);
  await confirmWithPassword(page, user);
  await expect(getText(page, 'On its way to your bank')).toBeVisible();
}

test('a first withdrawal adds the bank account and empties every wallet', async ({
  page,
}) => {
  const user = await createUser({
    balances: { AUD: '100', EUR: '50', JPY: '8640' },
  });
  await openWithdraw(page, user);

  await getButton(page, 'Add my bank account').click();
  await fillOwnAccount(page);
  await getButton(page, 'Save account').click();
  await confirmWithdrawal(page, user);
  await getButton(page, 'Done').click();

  await openTab(page, 'Home');
  await expect(getButton(page, /^Withdrawal to my bank/)).toBeVisible();
  expect(await listFundedWallets(user)).toEqual([]);
});

test('part of the AUD wallet goes to a changed account', async ({ page }) => {
  const user = await createUser({ balances: { AUD: '100', EUR: '50' } });
  await setOwnAccount(user);
  await openWithdraw(page, user);

  await getButton(page, /^My bank account/).click();
  await fillOwnAccount(page, '11112222');
  await getButton(page, 'Save account').click();
  await page.getByRole('checkbox', { name: /EUR/ }).click();
  await getField(page, 'Amount from AUD').fill('40');
  await getButton(page, 'Review').click();
  await confirmWithdrawal(page, user);

  await expect(getText(page, '11112222')).toBeVisible();
  expect(await listFundedWallets(user)).toEqual(['AUD 60.00', 'EUR 50.00']);
});

test('the wrap-up sends only the leftover currency home', async ({ page }) => {
  const user = await createUser({ balances: { AUD: '100', EUR: '60' } });
  await createEndedTrip(user);
  await setOwnAccount(user);
  await openApp(page, user);

  await getButton(page, /^Wrap up your trip/).click();
  await getButton(page, /^Send \$.+ home$/).click();
  await getButton(page, 'Review').click();
  await confirmWithdrawal(page, user);

  expect(await listFundedWallets(user)).toEqual(['AUD 100.00']);
});

test('above the daily cap, the review says what stays', async ({ page }) => {
  const user = await createUser({ balances: { AUD: '6200' } });
  await setOwnAccount(user);
  await openWithdraw(page, user);

  await getButton(page, 'Review').click();

  await expect(getButton(page, 'Withdraw $5,000.00')).toBeVisible();
  await expect(getText(page, '$1,200.00 stays for now')).toBeVisible();
});

test('a returned withdrawal says why', async ({ page }) => {
  const user = await createUser({ balances: { AUD: '100' } });
  await setOwnAccount(user, CLOSED_ACCOUNT_NUMBER);
  await openWithdraw(page, user);
  await getButton(page, 'Review').click();
  await confirmWithdrawal(page, user);
  await getButton(page, 'Done').click();

  await expect
    .poll(async () => {
      await callServer('POST', `/dev/users/${user.id}/payouts/sync`);
      return listFundedWallets(user);
    })
    .toEqual(['AUD 100.00']);
  await openTab(page, 'Home');
  await getButton(page, /^Withdrawal to my bank/).click();

  await expect(
    getText(page, 'The bank sent this back: Account closed')
  ).toBeVisible();
});
