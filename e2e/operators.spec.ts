import { expect, test } from '@playwright/test';
import { getButton, getText, openApp, openAppAsNewUser } from './support/app';
import {
  openBackOffice,
  openFirstRecord,
  openUserPage,
  performAction,
} from './support/backOffice';
import {
  createUserWithNewCardLoad,
  reviewBankPayout,
} from './support/payments';
import { confirmWithPassword } from './support/stepUp';

test('a suspended user is offered messages until the account is restored', async ({
  page,
  context,
}) => {
  const user = await openAppAsNewUser(page);
  const backOfficePage = await openBackOffice(context);
  await openUserPage(backOfficePage, user);

  await performAction(backOfficePage, { actionLabel: 'Suspend account' });
  await getButton(page, 'Message us').click();
  await expect(getText(page, 'New message')).toBeVisible();
  await getButton(page, 'Back').click();
  await performAction(backOfficePage, { actionLabel: 'Restore account' });

  await expect(getButton(page, 'Send')).toBeEnabled();
});

test('a large payout from a new card waits until an operator releases it', async ({
  page,
  context,
}) => {
  const user = await createUserWithNewCardLoad();
  await openApp(page, user);
  await reviewBankPayout(page, '2500');
  await getButton(page, 'Send $2,500.00').click();
  await confirmWithPassword(page, user);
  await getButton(page, 'Done').waitFor();
  await expect(getText(page, /^To stop card fraud/)).toBeVisible();

  const backOfficePage = await openBackOffice(context);
  await openFirstRecord(
    backOfficePage,
    'sends/bankpayout',
    user.email,
    'in_review'
  );
  await performAction(backOfficePage, { actionLabel: 'Release to the bank' });

  await getButton(page, 'Done').click();
  await getButton(page, /^Harbour Hostel/).click();
  await expect(getText(page, 'On its way to their bank')).toBeVisible();
});
