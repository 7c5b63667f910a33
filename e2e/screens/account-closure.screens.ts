import { test } from '@playwright/test';
import { getButton, getText, openAppAsNewUser } from '../support/app';
import { confirmWithPassword } from '../support/stepUp';
import {
  captureReadStates,
  openProfileLink,
  submitClosureBankDetails,
} from '../support/profile';
import {
  EXTREME_USER,
  TYPICAL_USER,
  captureScreen,
  failRequests,
} from '../support/screenshots';
import { payWithCard, sendCardEvent } from '../support/server';

test('account closure with long amounts', async ({ page }) => {
  const user = await openAppAsNewUser(page, EXTREME_USER);
  await captureReadStates(
    page,
    'Close account',
    '/account-closure/preview',
    'account-closure'
  );
  await getText(page, 'What else happens').waitFor();
  await captureScreen(page, 'account-closure-long-amounts');
  await getButton(page, 'Continue').click();
  await captureScreen(page, 'account-closure-bank-details');
  await submitClosureBankDetails(page, "A O'Brien-Smith-Featherstone");
  await captureScreen(page, 'account-closure-review');
  await getButton(page, 'Close my account').click();
  await confirmWithPassword(page, user);
  await getText(page, 'Your account is closed').waitFor();
  await captureScreen(page, 'account-closure-done');
});

test('account closure with cash back and a hold', async ({ page }) => {
  const user = await openAppAsNewUser(page, TYPICAL_USER);
  await payWithCard(user);
  await openProfileLink(page, 'Close account');
  await getText(page, 'What else happens').waitFor();
  await captureScreen(page, 'account-closure-preview');
  await sendCardEvent(user);
  await getText(page, 'Before you can close').waitFor();
  await captureScreen(page, 'account-closure-blocked');
});

test('account closure with no money and an unknown outcome', async ({
  page,
}) => {
  const user = await openAppAsNewUser(page);
  await failRequests(page, '/account-closure/outcome');
  await openProfileLink(page, 'Close account');
  await getText(page, 'What else happens').waitFor();
  await captureScreen(page, 'account-closure-empty');
  await getButton(page, 'Continue').click();
  await getButton(page, 'Close my account').click();
  await confirmWithPassword(page, user);
  await getText(page, "We can't check yet").waitFor();
  await captureScreen(page, 'account-closure-unknown');
});
