import { test } from '@playwright/test';
import { getButton, getField, getText, openAppAsNewUser } from '../support/app';
import { dropNextResponse } from '../support/offline';
import {
  captureReadStates,
  issueEmergencyCode,
  openProfileLink,
  signInAfterReset,
} from '../support/profile';
import {
  captureScreen,
  failRequests,
  stallRequests,
} from '../support/screenshots';
import { callApi, createUser } from '../support/server';
import { NEW_PASSWORD, signIn } from '../support/signIn';
import { confirmWithPassword } from '../support/stepUp';

test('security', async ({ page, context }) => {
  const user = await openAppAsNewUser(page);
  await captureReadStates(page, 'Security', '/devices', 'security');
  await getButton(page, /^Emergency code/).click();
  await captureScreen(page, 'security-code-intro');
  await issueEmergencyCode(page, user);
  await captureScreen(page, 'security-code-issued');
  await getButton(page, "I've saved it").click();
  await context.setOffline(true);
  await captureScreen(page, 'security-offline');
  await context.setOffline(false);

  await getButton(page, /^Emergency code/).click();
  await getButton(page, 'Replace my code').click();
  await captureScreen(page, 'security-code-replace');
  await getButton(page, 'Cancel').click();
  await getButton(page, 'Back').click();

  await getButton(page, 'Change password').click();
  await getField(page, 'Current password').fill('not the password');
  await getField(page, 'New password').fill(NEW_PASSWORD);
  await getButton(page, 'Save').click();
  await getText(page, /isn't right/).waitFor();
  await captureScreen(page, 'security-password-rejected');
});

test('security after an emergency freeze', async ({ page, request }) => {
  const user = await createUser();
  const { code, pageUrl } = await callApi(user, 'POST', '/me/emergency-code', {
    stepUpProof: { password: user.password },
  });
  await request.post(pageUrl, { form: { code } });
  await signInAfterReset(page, user);
  await openProfileLink(page, 'Security');
  await getButton(page, /^Emergency code/).click();
  await getText(page, 'Your last code was used').waitFor();
  await captureScreen(page, 'security-code-used');

  await issueEmergencyCode(page, { password: NEW_PASSWORD });
  await getButton(page, "I've saved it").click();
  await getButton(page, /^Emergency code/).click();
  await captureScreen(page, 'security-code-restricted');
});

test('an emergency code whose response is lost', async ({ page }) => {
  const user = await openAppAsNewUser(page);
  await openProfileLink(page, 'Security');
  await getButton(page, /^Emergency code/).click();
  await dropNextResponse(page, '/me/emergency-code');
  await getButton(page, 'Create my code').click();
  await confirmWithPassword(page, user);
  await getText(page, 'You may not have a working code').waitFor();
  await captureScreen(page, 'security-code-unconfirmed');

  await getButton(page, 'Create my code').click();
  await getText(page, 'Save this code now').waitFor();
});

test('security with two devices', async ({ page }) => {
  await page.goto('/');
  await signIn(page, await createUser());
  await openProfileLink(page, 'Security');
  await getText(page, 'Test phone').waitFor();
  await captureScreen(page, 'security-full');
  await getButton(page, 'Remove Test phone').click();
  await captureScreen(page, 'security-remove-device');
});

test('an emergency code status that does not load', async ({ page }) => {
  await failRequests(page, '/me/emergency-code');
  await openAppAsNewUser(page);
  await openProfileLink(page, 'Security');
  await getButton(page, /^Emergency code/).click();
  await getButton(page, 'Retry').waitFor();
  await captureScreen(page, 'security-code-error');
  await stallRequests(page, '/me/emergency-code');
  await getButton(page, 'Retry').click();
  await captureScreen(page, 'security-code-loading');
});
