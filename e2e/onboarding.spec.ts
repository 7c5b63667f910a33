import { expect, test } from '@playwright/test';
import { getButton, getText, openTab } from './support/app';
import {
  openBackOffice,
  openFirstRecord,
  openQueuedCase,
  performAction,
  respondToCase,
} from './support/backOffice';
import { sendMessage } from './support/messages';
import { callServer } from './support/server';
import {
  createAccount,
  fillPersonalDetails,
  signUp,
  submitPassport,
} from './support/signUp';

const WALLET_COUNT = 21;
const ZERO_BALANCE = /^\D+0(\.00)?\D*$/;

test('acceptance 1: sign-up ends on Home with a virtual card and 21 empty wallets', async ({
  page,
}) => {
  await signUp(page);

  await expect(getText(page, 'Card ready')).toBeVisible();
  await expect(getButton(page, /^Virtual card/)).toContainText(/•••• \d{4}/);
  await expect(getButton(page, 'Add to Apple Wallet')).toBeInViewport();
  await openTab(page, 'Wallets');
  await expect(getButton(page, /^[A-Z]{3}\b/)).toHaveText(
    Array(WALLET_COUNT).fill(ZERO_BALANCE)
  );
});

test('a rejected applicant messages support, resubmits and is approved by an operator', async ({
  page,
  context,
}) => {
  const backOfficePage = await openBackOffice(context);
  const email = await signUp(page, 'reject');

  await test.step('support responds to a message', async () => {
    await getButton(page, /^Message us/).click();
    await sendMessage(page, 'My passport is new.');
    await getText(page, /Waiting for us/).waitFor();
    await openQueuedCase(backOfficePage, { email });
    await respondToCase(backOfficePage, 'Please enter its number again.');
    await expect(getText(page, /^Curlew support ·/)).toBeVisible();
    await getButton(page, 'Back').click();
  });

  await test.step('the resubmission goes to review', async () => {
    await callServer('POST', '/dev/identity-outcomes', {
      email,
      outcome: 'manual_review',
    });
    await getButton(page, 'Correct my details').click();
    await getButton(page, 'Continue').click();
    await submitPassport(page);
    await expect(getText(page, /^This can take a few days/)).toBeVisible();
  });

  await openFirstRecord(
    backOfficePage,
    'onboarding/identitycheck',
    email,
    'manual_review'
  );
  await performAction(backOfficePage, { actionLabel: 'Approve' });

  await expect(getButton(page, /^Virtual card/)).toBeVisible();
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
