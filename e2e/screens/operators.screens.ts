import { test } from '@playwright/test';
import { getButton, getField, getText, openApp, openTab } from '../support/app';
import {
  openBackOffice,
  openFirstRecord,
  openUserPage,
  performAction,
} from '../support/backOffice';
import {
  closeWithReturnedPayout,
  createUserWithNewCardLoad,
  fillBankAccount,
  reviewBankPayout,
} from '../support/payments';
import { openProfileLink } from '../support/profile';
import {
  TYPICAL_USER,
  captureBackOffice,
  captureScreen,
  captureWebPage,
} from '../support/screenshots';
import { createUser, sendCardEvent } from '../support/server';
import { confirmWithPassword } from '../support/stepUp';

test('a suspended account with a revoked student ID', async ({
  page,
  context,
}) => {
  const user = await createUser({ ...TYPICAL_USER, cardProgram: 'student' });
  const backOfficePage = await openBackOffice(context);
  await openFirstRecord(
    backOfficePage,
    'students/studentid',
    user.email,
    'approved'
  );
  await performAction(backOfficePage, {
    actionLabel: 'Revoke',
    note: 'Your university says your enrolment has ended.',
  });
  await openUserPage(backOfficePage, user);
  await performAction(backOfficePage, { actionLabel: 'Suspend account' });
  await captureBackOffice(backOfficePage, 'user');
  await sendCardEvent(user);

  await openApp(page, user);
  await getButton(page, /^Chez Margot/).waitFor();
  await captureScreen(page, 'suspension-home');
  await getButton(page, /^Chez Margot/).click();
  await getButton(page, /^(Contact|Message) us/).waitFor();
  await captureScreen(page, 'suspension-decline');
  await getButton(page, 'Back').click();
  await openTab(page, 'Card');
  await captureScreen(page, 'suspension-card');
  await openTab(page, 'Offers');
  await getButton(page, 'Student ID').click();
  await getButton(page, 'Apply again').waitFor();
  await captureScreen(page, 'student-id-revoked');
});

test('a payout in review', async ({ page, context }) => {
  const user = await createUserWithNewCardLoad();
  await openApp(page, user);
  await reviewBankPayout(page, '2500');
  await captureScreen(page, 'payout-review-confirmation');
  await getButton(page, 'Send $2,500.00').click();
  await confirmWithPassword(page, user);
  await getButton(page, 'Done').waitFor();
  await captureScreen(page, 'payout-review-receipt');
  await getButton(page, 'Done').click();
  await getButton(page, /^Harbour Hostel/).click();
  await getText(page, 'Our team is checking this transfer').waitFor();
  await captureScreen(page, 'payout-review-detail');

  const backOfficePage = await openBackOffice(context);
  await captureBackOffice(backOfficePage, 'queues');
  await openFirstRecord(
    backOfficePage,
    'sends/bankpayout',
    user.email,
    'in_review'
  );
  await captureBackOffice(backOfficePage, 'payout');
  await performAction(backOfficePage, { actionLabel: 'Return to the wallet' });
  await getText(page, "We didn't send this transfer").waitFor();
  await captureScreen(page, 'payout-review-returned');

  await page.reload();
  await openProfileLink(page, 'Close account');
  await getText(page, 'What else happens').waitFor();
  await captureScreen(page, 'payout-review-closure');
});

test('a correction that needs a second operator', async ({
  context,
  browser,
}) => {
  const user = await createUser();
  const requesterPage = await openBackOffice(context);
  await openUserPage(requesterPage, user);
  await requesterPage.getByRole('link', { name: 'Correct balance' }).click();
  await requesterPage.getByLabel('Amount').fill('7.50');
  await requesterPage.getByLabel('Reference').fill('ATM fee charged twice');
  await requesterPage.getByLabel('Reason').fill('The ATM owner confirmed it.');
  await captureBackOffice(requesterPage, 'correction');
  await getButton(requesterPage, 'Correct balance').click();
  await requesterPage.locator('.messagelist').waitFor();

  const approverPage = await openBackOffice(await browser.newContext());
  await openFirstRecord(
    approverPage,
    'core/approvalrequest',
    user.email,
    'pending'
  );
  await captureBackOffice(approverPage, 'approval');
  await performAction(approverPage, { actionLabel: 'Approve and run' });
  await approverPage.context().close();
});

test('the bank details page of a closed account', async ({ page }) => {
  const link = await closeWithReturnedPayout(await createUser(TYPICAL_USER));
  await page.goto(link);
  await captureWebPage(page, 'bank-details-form');
  await fillBankAccount(page, 'Mia Tran');
  await getField(page, 'Passport or licence number').fill('PA0000000');
  await getButton(page, 'Save bank details').click();
  await page.getByRole('alert').waitFor();
  await captureWebPage(page, 'bank-details-rejected');
  await getField(page, 'Passport or licence number').fill('PA1234567');
  await getButton(page, 'Save bank details').click();
  await getText(page, 'We have your bank details').waitFor();
  await captureWebPage(page, 'bank-details-done');
  await page.goto(link);
  await captureWebPage(page, 'bank-details-link-used');
});
