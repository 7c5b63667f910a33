import { expect, test } from '@playwright/test';
import { getButton, getField, getText, openApp } from '../support/app';
import { openBackOffice, resolveDispute } from '../support/backOffice';
import { PARIS_HOTEL } from '../support/purchases';
import {
  EXTREME_PURCHASE,
  EXTREME_USER,
  captureScreen,
} from '../support/screenshots';
import { createUser, payWithCard, sendCardEvent } from '../support/server';

async function startReport(page, rowName) {
  await getButton(page, rowName).click();
  await getButton(page, 'Report a problem').click();
}

async function chooseReason(page, reason) {
  await getButton(page, /^What went wrong/).click();
  await getButton(page, reason).click();
}

async function sendReport(page) {
  await getButton(page, 'Send report').click();
  await expect(getText(page, "We're looking into this")).toBeVisible();
}

test('disputes', async ({ page, context }) => {
  const user = await createUser(EXTREME_USER);
  await payWithCard(user, EXTREME_PURCHASE);
  await sendCardEvent(user, PARIS_HOTEL);
  await payWithCard(user);
  const backOfficePage = await openBackOffice(context);
  await openApp(page, user);

  await startReport(page, /^Chez Margot/);
  await getButton(page, 'Send report').click();
  await captureScreen(page, 'disputes-form-invalid');
  await chooseReason(page, "I didn't make this payment");
  await getField(page, 'What happened?').fill('I was in Lyon that night.');
  await captureScreen(page, 'disputes-form');
  await sendReport(page);
  await captureScreen(page, 'disputes-open');
  await resolveDispute(backOfficePage, user, {
    actionLabel: 'Uphold and credit',
    note: 'The restaurant charged the wrong card.',
  });
  await expect(getText(page, 'We upheld your report')).toBeVisible();
  await captureScreen(page, 'disputes-upheld');
  await getButton(page, 'Back').click();

  await startReport(page, /^Ubud/);
  await chooseReason(page, "It wasn't as described");
  await context.setOffline(true);
  await captureScreen(page, 'disputes-offline-long-values');
  await context.setOffline(false);
  await sendReport(page);
  await resolveDispute(backOfficePage, user, {
    actionLabel: 'Reject',
    note: 'The room matched your booking.',
  });
  await expect(getText(page, "We couldn't uphold your report")).toBeVisible();
  await captureScreen(page, 'disputes-rejected');
  await getButton(page, 'Back').click();

  await startReport(page, /^Hôtel du Canal/);
  await captureScreen(page, 'disputes-pending-hold');
});
