import { test } from '@playwright/test';
import { getButton, getField, getText, readStoredTokens } from '../support/app';
import { activateCard, getIssuedCard } from '../support/cards';
import { openProfileLink, signInAfterReset } from '../support/profile';
import { captureScreen, captureWebPage } from '../support/screenshots';
import { callApi, createUser, sendCardEvent } from '../support/server';
import {
  NEW_PASSWORD,
  enableBiometrics,
  signIn,
  signOut,
  submitCredentials,
} from '../support/signIn';
import { confirmWithPassword } from '../support/stepUp';

/** Repeats a request, whether or not the server rejects it. */
function repeatRequest(requestCount, path, body) {
  return Promise.allSettled(
    Array.from({ length: requestCount }, () => callApi({}, 'POST', path, body))
  );
}

test('the day after a freeze and a reset', async ({ page, request }) => {
  const user = await createUser({ balances: { AUD: '2000' } });
  const { code, pageUrl } = await callApi(user, 'POST', '/me/emergency-code', {
    stepUpProof: { password: user.password },
  });
  await request.post(pageUrl, { form: { code } });
  await page.goto(pageUrl);
  await getField(page, 'Emergency code').fill(code);
  await getButton(page, 'Freeze all cards').click();
  await getText(page, 'Your cards were frozen').waitFor();
  await captureWebPage(page, 'freeze-code-used');
  await signInAfterReset(page, user);
  await getText(page, 'Your virtual card is frozen').waitFor();
  await captureScreen(page, 'recovery-home');
  await getButton(page, 'Load').click();
  await getText(page, /\$500 left today/).waitFor();
  await captureScreen(page, 'recovery-load');

  await page.reload();
  await getButton(page, 'Manage card').click();
  await Promise.all([
    page.waitForResponse((response) => response.url().endsWith('/unfreeze')),
    page.getByRole('switch', { name: /^Freeze/ }).click(),
  ]);
  await sendCardEvent(user, {
    paymentChannel: 'online',
    localAmount: '640.00',
    localCurrency: 'AUD',
    billingAmount: '640.00',
    merchant: {
      name: 'Southern Air',
      city: 'Sydney',
      country: 'AU',
      mcc: '4511',
    },
  });
  await page.reload();
  await getButton(page, /Southern Air.*safety limit/).click();
  await getText(page, /^That limit still applies/).waitFor();
  await captureScreen(page, 'recovery-decline');
});

test('card forms after a reset', async ({ page }) => {
  const user = await createUser();
  await signInAfterReset(page, user);
  await page.getByRole('tab', { name: 'Card' }).click();
  await getButton(page, 'Order physical card').click();
  await captureScreen(page, 'recovery-card-order');

  await getButton(page, 'Order card').click();
  await confirmWithPassword(page, { password: NEW_PASSWORD });
  await getButton(page, 'Activate card').waitFor();
  const tokens = await readStoredTokens(page);
  await activateCard(page, await getIssuedCard(tokens, 'physical'));
  await getButton(page, /^Change PIN/).click();
  await captureScreen(page, 'recovery-pin');
});

test('code screens after a third party reaches the rate limits', async ({
  page,
}) => {
  const user = await createUser();
  const { email } = user;
  await repeatRequest(10, '/auth/signin', {
    email,
    password: 'incorrect',
    hardwareId: 'other-hardware',
  });
  await repeatRequest(5, '/auth/password-reset', { email });
  await page.goto('/');
  await getButton(page, 'Sign in').click();
  await submitCredentials(page, user);
  await getText(page, /^If that password was right/).waitFor();
  await captureScreen(page, 'recovery-sign-in-code');

  await getButton(page, 'Back').click();
  await getButton(page, 'Forgot your password?').click();
  await getButton(page, 'Email me a code').click();
  await getText(page, /our latest email/).waitFor();
  await captureScreen(page, 'recovery-reset-code');
});

test('app lock after a reset', async ({ page }) => {
  const user = await createUser();
  await page.goto('/');
  await signIn(page, user);
  await enableBiometrics(page, user);
  await page.getByRole('switch', { name: 'App lock' }).click();
  await getButton(page, 'Back').click();
  await signOut(page);
  await getButton(page, 'Sign in').waitFor();
  await signInAfterReset(page, user);
  await page.getByRole('tab', { name: 'Home' }).waitFor();

  await page.reload();
  await getField(page, 'Your password').fill(user.password);
  await getButton(page, 'Unlock').click();
  await getText(page, /isn't right/).waitFor();
  await captureScreen(page, 'recovery-lock-rejected');
  await getField(page, 'Your password').fill(NEW_PASSWORD);
  await getButton(page, 'Unlock').click();
  await openProfileLink(page, 'Security');
  await captureScreen(page, 'recovery-lock-setting');
});
