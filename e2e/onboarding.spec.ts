import { expect, test } from '@playwright/test';
import { getButton, getText, openTab } from './support/app';
import { createAccount, fillPersonalDetails, signUp } from './support/signUp';

const WALLET_COUNT = 21;
const ZERO_BALANCE = /^\D+0(\.00)?\D*$/;

test('acceptance 1: sign-up ends on Home with a virtual card and 21 empty wallets', async ({
  page,
}) => {
  await signUp(page);

  await expect(getText(page, 'Card ready')).toBeVisible();
  await expect(getButton(page, /^Virtual card/)).toContainText(/•••• \d{4}/);
  await openTab(page, 'Wallets');
  await expect(getButton(page, /^[A-Z]{3}\b/)).toHaveText(
    Array(WALLET_COUNT).fill(ZERO_BALANCE)
  );
});

test('a rejected identity check shows how to contact support', async ({
  page,
}) => {
  await signUp(page, 'reject');

  await expect(getText(page, "We couldn't verify your identity")).toBeVisible();
  await expect(getText(page, 'Contact support')).toBeVisible();
});

test('an applicant under 16 is told the minimum age', async ({ page }) => {
  await createAccount(page);
  await fillPersonalDetails(page, {
    dob: `${new Date().getFullYear() - 10}-01-01`,
  });

  await getButton(page, 'Continue').click();

  await expect(
    getText(page, 'You need to be 16 or older to use Curlew.')
  ).toBeVisible();
});

for (const timezoneId of ['Australia/Sydney', 'America/Los_Angeles']) {
  test.describe(`in ${timezoneId}`, () => {
    test.use({ timezoneId });

    test('the saved date of birth is the picked day', async ({ page }) => {
      await createAccount(page);
      await fillPersonalDetails(page, { dob: '2000-03-01' });

      await getButton(page, 'Continue').click();

      await expect(getText(page, 'Born 1 March 2000')).toBeVisible();
    });
  });
}
