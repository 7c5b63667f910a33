import { test } from '@playwright/test';
import { getButton, getField, getText, openAppAsNewUser } from '../support/app';
import {
  EXTREME_USER,
  captureScreen,
  failRequests,
  replaceHomeSection,
  stallRequests,
} from '../support/screenshots';
import { receiveCode } from '../support/server';
import {
  createApplicantEmail,
  fillCredentials,
  fillPersonalDetails,
  signUp,
  submitPassport,
} from '../support/signUp';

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

  await getText(page, 'Verification pending').waitFor();
  await captureScreen(page, 'onboarding-pending');
  await page.clock.fastForward(60_000);
  await getText(page, /@/).waitFor();
  await captureScreen(page, 'onboarding-pending-delayed');
  await context.setOffline(true);
  await captureScreen(page, 'onboarding-pending-offline');
});

test('rejected sign-up', async ({ page }) => {
  await signUp(page, 'reject');
  await getText(page, 'Contact support').waitFor();
  await captureScreen(page, 'onboarding-rejected');
});

test('approved sign-up', async ({ page }) => {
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
