import { expect, test } from '@playwright/test';
import { getButton, getText, openApp } from '../support/app';
import { openBackOffice, runDisputeAction } from '../support/backOffice';
import {
  chooseReason,
  fillOverchargeReport,
  sendIssuerOutcome,
  sendReport,
} from '../support/disputes';
import {
  EXTREME_PURCHASE,
  EXTREME_USER,
  captureScreen,
} from '../support/screenshots';
import { createUser, payWithCard, sendCardEvent } from '../support/server';

test('a dispute from its report to its credit', async ({ page, context }) => {
  const user = await createUser({ balances: { EUR: '100' } });
  const authorizationRef = await payWithCard(user);
  const operatorPage = await openBackOffice(context);
  await openApp(page, user);

  await getButton(page, /^Chez Margot/).click();
  await getButton(page, 'Report a problem').click();
  await getButton(page, 'Send report').click();
  await captureScreen(page, 'disputes-form-invalid');
  await fillOverchargeReport(page);
  await captureScreen(page, 'disputes-form');
  await sendReport(page);
  await captureScreen(page, 'disputes-open');

  await sendCardEvent(user, {
    authorizationRef,
    type: 'refund',
    localAmount: '6.00',
    billingAmount: '9.90',
  });
  await runDisputeAction(operatorPage, user, {
    actionLabel: 'File with the issuer',
    note: 'The bill shows EUR 14.',
  });
  await expect(getText(page, 'Sent to the card network')).toBeVisible();
  await sendIssuerOutcome(operatorPage, user, 'Require evidence');
  await expect(getText(page, 'More evidence requested')).toBeVisible();
  await captureScreen(page, 'disputes-evidence-required');
  await runDisputeAction(operatorPage, user, {
    actionLabel: 'Uphold and credit',
    note: 'Your bill shows €14.',
  });
  await expect(getText(page, 'Resolved in your favour')).toBeVisible();
  await captureScreen(page, 'disputes-upheld');
  await getButton(page, 'Messages and evidence').click();
  await expect(getButton(page, /^Chez Margot Report upheld/)).toBeVisible();
  await captureScreen(page, 'disputes-thread');

  await getButton(page, /^Chez Margot Report upheld/).click();
  await getButton(page, 'Back').click();
  await captureScreen(page, 'disputes-upheld-purchase');
  await getButton(page, 'Back').click();
  await getButton(page, /^Chez Margot Dispute credit/).click();
  await expect(getText(page, 'Curlew paid you this')).toBeVisible();
  await captureScreen(page, 'disputes-credit');
});

test('a disputed hold with long values', async ({ page, context }) => {
  const user = await createUser(EXTREME_USER);
  await sendCardEvent(user, EXTREME_PURCHASE);
  await openApp(page, user);

  await getButton(page, /^Ubud/).click();
  await getButton(page, 'Already paid? Send your bill').click();
  await getButton(page, 'Send bill').click();
  await captureScreen(page, 'disputes-hold-release-invalid');
  await getButton(page, 'Back').click();
  await captureScreen(page, 'disputes-hold');

  await getButton(page, 'Report a problem').click();
  await chooseReason(page, "I didn't make this payment");
  await context.setOffline(true);
  await captureScreen(page, 'disputes-offline-long-values');
  await context.setOffline(false);
  await sendReport(page);
  await captureScreen(page, 'disputes-open-hold');
  await runDisputeAction(await openBackOffice(context), user, {
    actionLabel: 'Reject',
    note: 'You approved this payment in the app.',
  });
  await expect(getText(page, 'Not upheld')).toBeVisible();
  await captureScreen(page, 'disputes-rejected');
});
