import { expect, test } from '@playwright/test';
import { getButton, getField, getText, openAppAsNewUser } from '../support/app';
import { openCardTab, sendChallenge } from '../support/cards';
import {
  captureScreen,
  failRequests,
  stallRequests,
} from '../support/screenshots';
import { callApi } from '../support/server';
import { confirmWithPassword } from '../support/stepUp';

test('payment approval', async ({ page, context }) => {
  await page.clock.install();
  const user = await openCardTab(page);
  await sendChallenge(user);
  await expect(getButton(page, 'Approve')).toBeEnabled();
  await captureScreen(page, 'payment-approvals-request');
  await getButton(page, 'Approve').click();
  await getField(page, 'Your password').waitFor();
  await captureScreen(page, 'payment-approvals-step-up');
  await confirmWithPassword(page, user);
  await expect(getText(page, 'Payment approved')).toBeVisible();
  await captureScreen(page, 'payment-approvals-approved');

  await callApi(user, 'POST', `/cards/${user.cardId}/freeze`);
  await sendChallenge(user, {
    merchant: {
      name: 'Pantai Selatan Cliff Villas and Wellness Retreat Uluwatu',
    },
    localAmount: '125000000',
    localCurrency: 'IDR',
    billingAmount: '9885.10',
  });
  await expect(getButton(page, 'Unfreeze card')).toBeVisible();
  await captureScreen(page, 'payment-approvals-frozen-card');
  await getButton(page, 'Reject').click();
  await expect(getButton(page, 'Done')).toBeVisible();
  await captureScreen(page, 'payment-approvals-rejected');

  await callApi(user, 'POST', `/cards/${user.cardId}/unfreeze`);
  await sendChallenge(user, { localAmount: '0', billingAmount: '0' });
  await expect(getButton(page, 'Approve')).toBeVisible();
  await context.setOffline(true);
  await captureScreen(page, 'payment-approvals-offline');
  await page.clock.fastForward('05:01');
  await expect(getText(page, 'Request expired')).toBeVisible();
  await captureScreen(page, 'payment-approvals-expired');
});

test('payment approval with a warning, and an issuer that is down', async ({
  page,
}) => {
  const user = await openAppAsNewUser(page, { balances: { AUD: '500' } });
  await callApi(user, 'PATCH', `/cards/${user.cardId}/controls`, {
    dailyLimitAUD: '100',
  });
  await sendChallenge(user);
  await getButton(page, 'Close').click();
  await captureScreen(page, 'payment-approvals-on-home');
  await getButton(page, 'Review payment').click();
  await expect(getButton(page, 'Approve')).toBeEnabled();
  await captureScreen(page, 'payment-approvals-over-limit');

  const [approval] = await callApi(user, 'GET', '/payment-approvals');
  const delivery = { deliveryState: 'sending', secondsRemaining: 1 };
  await page.route('**/api/v1/payment-approvals/**', async (route) => {
    const response = await route.fetch();
    const json = { ...(await response.json()), ...delivery };
    await route.fulfill({ response, json });
  });
  await callApi(user, 'POST', `/payment-approvals/${approval.id}/approve`, {
    stepUpProof: { password: user.password },
  });
  await getText(page, 'Sending your approval').waitFor();
  await captureScreen(page, 'payment-approvals-sending');
  delivery.deliveryState = 'failed';
  await getText(page, "Your approval didn't get through").waitFor();
  await captureScreen(page, 'payment-approvals-failed');
});

test('payment approval that does not load', async ({ page }) => {
  await stallRequests(page, '/payment-approvals/');
  await sendChallenge(await openCardTab(page));
  await expect(getText(page, 'Is this you?')).toBeVisible();
  await captureScreen(page, 'payment-approvals-loading');
  await failRequests(page, '/payment-approvals/');
  await page.reload();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'payment-approvals-error');
});
