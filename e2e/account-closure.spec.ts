import { expect, test } from '@playwright/test';
import { getButton, getText, openAppAsNewUser } from './support/app';
import { openProfileLink, submitClosureBankDetails } from './support/profile';
import { sendCardEvent } from './support/server';
import { confirmWithPassword } from './support/stepUp';

async function closeFundedAccount(page) {
  const user = await openAppAsNewUser(page, { balances: { AUD: '120.50' } });
  await openProfileLink(page, 'Close account');
  await getButton(page, 'Continue').click();
  await submitClosureBankDetails(page, 'Mia Tran');
  await getButton(page, 'Close my account').click();
  await confirmWithPassword(page, user);
}

test('closing an account sends its balance to the bank', async ({ page }) => {
  await closeFundedAccount(page);

  await expect(getText(page, 'On its way to your bank')).toBeVisible();
  await expect(getText(page, '$120.50 AUD')).toBeVisible();
});

test('a closure whose response is lost still shows its result', async ({
  page,
}) => {
  await page.route('**/account-closure', async (route) => {
    const response = await route.fetch();
    await (response.status() === 201
      ? route.abort()
      : route.fulfill({ response }));
  });

  await closeFundedAccount(page);

  await expect(getText(page, 'Your account is closed')).toBeVisible();
});

test.describe('a card hold', () => {
  test.beforeEach(async ({ page }) => {
    const user = await openAppAsNewUser(page, { balances: { AUD: '100' } });
    await sendCardEvent(user);
    await openProfileLink(page, 'Close account');
  });

  test('blocks closure', async ({ page }) => {
    await expect(
      getText(page, /^A card payment is still pending/)
    ).toBeVisible();
    await expect(getButton(page, 'Continue')).toBeDisabled();
  });

  test('can be opened from its notice', async ({ page }) => {
    await getButton(page, 'See transactions').click();

    await expect(getText(page, 'Chez Margot')).toBeVisible();
  });
});
