import { test } from '@playwright/test';
import { getButton, getField, getText, openAppAsNewUser } from '../support/app';
import { openBackOffice, openFirstRecord } from '../support/backOffice';
import {
  EXTREME_USER,
  captureBackOffice,
  captureScreen,
  extendToasts,
  failRequests,
  replaceHomeSection,
  stallRequests,
} from '../support/screenshots';
import { receiveCode } from '../support/server';
import {
  APPLICANT_PASSWORD,
  createApplicantEmail,
  fillCredentials,
  fillPersonalDetails,
  generatePassportNumber,
  signUp,
  submitPassport,
} from '../support/signUp';
import { confirmWithPassword } from '../support/stepUp';

const BACKDROP_POSITION = { x: 100, y: 100 };

test('sign-up', async ({ page, context }) => {
  const email = await createApplicantEmail('manual_review');
  await page.clock.install();
  await page.goto('/');
  await getButton(page, 'Create account').waitFor();
  await captureScreen(page, 'onboarding-0-welcome');

  await getButton(page, 'Create account').click();
  await captureScreen(page, 'onboarding-1-credentials');
  await getButton(page, 'Continue').click();
  await captureScreen(page, 'onboarding-1-errors');
  await fillCredentials(page, email);
  const code = await receiveCode(email, () =>
    getButton(page, 'Continue').click()
  );

  await getField(page, '6-digit code').waitFor();
  await page.reload();
  await getField(page, '6-digit code').fill(code.slice(0, 4));
  await captureScreen(page, 'onboarding-2-code');
  await getField(page, '6-digit code').fill(code);

  await fillPersonalDetails(page, EXTREME_USER);
  await captureScreen(page, 'onboarding-3-details');
  await getButton(page, 'Back').click();
  await captureScreen(page, 'onboarding-3-exit');
  await page.getByRole('dialog').click({ position: BACKDROP_POSITION });
  await getButton(page, 'Continue').click();

  await page.getByRole('radio', { name: 'Driver licence' }).click();
  await captureScreen(page, 'onboarding-4-licence');
  await page.getByRole('radio', { name: 'Passport' }).click();
  await captureScreen(page, 'onboarding-4-passport');
  await submitPassport(page);

  await getText(page, /^This can take a few days/).waitFor();
  await captureScreen(page, 'onboarding-in-review');
  await context.setOffline(true);
  await captureScreen(page, 'onboarding-in-review-offline');
});

test('pending identity check', async ({ page }) => {
  await page.clock.install();
  await replaceHomeSection(page, 'currentUser', {
    email: 'mia@example.com',
    signUpStep: 'complete',
    kycState: 'pending',
  });
  await openAppAsNewUser(page);
  await getText(page, 'Verification pending').waitFor();
  await captureScreen(page, 'onboarding-pending');
  await page.clock.fastForward(60_000);
  await getText(page, 'Contact support').waitFor();
  await captureScreen(page, 'onboarding-pending-delayed');
});

test('rejected sign-up and its closure', async ({ page }) => {
  await signUp(page, 'reject');
  await getText(page, 'Contact support').waitFor();
  await captureScreen(page, 'onboarding-rejected');
  await getButton(page, 'Close this account').click();
  await getText(page, "You can't undo this").waitFor();
  await captureScreen(page, 'onboarding-closure');
  await getButton(page, 'Close my account').click();
  await confirmWithPassword(page, { password: APPLICANT_PASSWORD });
  await getText(page, 'Your account is closed').waitFor();
});

test('duplicate identity', async ({ page, context }) => {
  const passportNumber = generatePassportNumber();
  await signUp(page, 'manual_review', passportNumber);
  await getText(page, 'Contact support').waitFor();
  await getButton(page, 'Sign out').click();
  await getButton(page, 'Create account').waitFor();
  const email = await signUp(page, 'approve', passportNumber);
  await getText(page, 'This ID already has a Curlew account').waitFor();
  await captureScreen(page, 'onboarding-duplicate');

  const backOfficePage = await openBackOffice(context);
  await openFirstRecord(
    backOfficePage,
    'onboarding/identitycheck',
    email,
    'manual_review'
  );
  await captureBackOffice(backOfficePage, 'identity');
});

test('approved sign-up', async ({ page }) => {
  await extendToasts(page);
  await signUp(page);
  await getText(page, 'Card ready').waitFor();
  await captureScreen(page, 'onboarding-card-ready');
});

test('launch failures', async ({ page }) => {
  await stallRequests(page, 'currentUser');
  await openAppAsNewUser(page);
  await page.getByRole('progressbar').waitFor();
  await captureScreen(page, 'onboarding-launch-loading');
  await failRequests(page, 'currentUser');
  await page.reload();
  await getButton(page, 'Retry').waitFor();
  await captureScreen(page, 'onboarding-launch-error');
  await replaceHomeSection(page, 'currentUser', { kycState: 'verified' });
  await getButton(page, 'Retry').click();
  await getButton(page, 'Restart Curlew').waitFor();
  await captureScreen(page, 'onboarding-launch-crash');
});
