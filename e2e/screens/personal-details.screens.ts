import { test } from '@playwright/test';
import { getButton, getField, getText, openAppAsNewUser } from '../support/app';
import { openProfileLink, signInAfterReset } from '../support/profile';
import { EXTREME_USER, captureScreen } from '../support/screenshots';
import { createUser } from '../support/server';
import { confirmWithPassword } from '../support/stepUp';

test('personal details', async ({ page }) => {
  const user = await openAppAsNewUser(page, {
    ...EXTREME_USER,
    isMobileConfirmed: false,
  });
  const goBack = () => getButton(page, 'Back').click();
  await getButton(page, /^Confirm your mobile/).waitFor();
  await captureScreen(page, 'personal-details-home-prompt');
  await openProfileLink(page, 'Personal details');
  await captureScreen(page, 'personal-details-full');

  await getButton(page, /Home address$/).click();
  await captureScreen(page, 'personal-details-address');
  await goBack();

  await getButton(page, /^Confirm your mobile/).click();
  await captureScreen(page, 'personal-details-mobile-confirm');
  await getButton(page, 'Text me a code').click();
  await getField(page, '6-digit code').waitFor();
  await captureScreen(page, 'personal-details-mobile-code');
  await goBack();
  await getButton(page, 'Change your mobile').click();
  await captureScreen(page, 'personal-details-mobile');
  await goBack();

  await getButton(page, /Email$/).click();
  await getField(page, 'New email').fill(user.email);
  await getButton(page, 'Send code').click();
  await getText(page, /^That's already your email/).waitFor();
  await captureScreen(page, 'personal-details-email-rejected');
  await getField(page, 'New email').fill(`new-${user.email}`);
  await getButton(page, 'Send code').click();
  await confirmWithPassword(page, user);
  await getField(page, '6-digit code').waitFor();
  await captureScreen(page, 'personal-details-email-code');
});

test('personal details after a password reset', async ({ page }) => {
  await signInAfterReset(page, await createUser());
  await openProfileLink(page, 'Personal details');
  await captureScreen(page, 'personal-details-restricted');
});
