import { expect, test } from '@playwright/test';
import { getButton, getText, openApp } from './support/app';
import { openCardTab, sendChallenge } from './support/cards';
import { createUser } from './support/server';
import { confirmWithPassword } from './support/stepUp';

test('a challenge that arrives while the app is open is approved with the password', async ({
  page,
}) => {
  const user = await openCardTab(page);

  await sendChallenge(user);
  await getButton(page, 'Approve').click();
  await confirmWithPassword(page, user);

  await expect(getText(page, 'Payment approved')).toBeVisible();
});

test('a challenge that is open when the app starts can be rejected', async ({
  page,
}) => {
  const user = await createUser();
  await sendChallenge(user);

  await openApp(page, user);
  await getButton(page, 'Reject').click();

  await expect(getText(page, 'Payment rejected')).toBeVisible();
});

test('a challenge that is open when the app starts stays closed', async ({
  page,
}) => {
  const user = await createUser({ balances: { AUD: '500' } });
  await sendChallenge(user);

  await openApp(page, user);
  await getButton(page, 'Close').click();

  await expect(getButton(page, 'Review payment')).toBeVisible();
});
