import { expect, test } from '@playwright/test';
import {
  getButton,
  getField,
  getText,
  openApp,
  openAppAsNewUser,
  openTab,
} from '../support/app';
import { createSplit } from '../support/payments';
import {
  EXTREME_USER,
  TYPICAL_USER,
  captureScreen,
  failRequests,
  stallRequests,
} from '../support/screenshots';
import { callApi, createUser, payWithCard } from '../support/server';
import { confirmWithPassword } from '../support/stepUp';

const INVITEE = { mobile: '0491 571 491' };
const VILLA = {
  title: 'Two weeks at the cliffside villa in Uluwatu',
  total: '125000000',
  currency: 'IDR',
};

test('splits: creating', async ({ page }) => {
  await openAppAsNewUser(page, EXTREME_USER);
  await getButton(page, 'Split').click();
  await expect(getText(page, 'No one owes you')).toBeVisible();
  await captureScreen(page, 'splits-list-empty');
  await getButton(page, 'New split').click();
  await getButton(page, 'Review').click();
  await captureScreen(page, 'splits-create-invalid');
  await getField(page, 'Bill total').fill('100');
  await getField(page, "What's it for?").fill('Fish and chips');
  await getButton(page, 'Add people').click();
  await page.getByRole('searchbox').fill(INVITEE.mobile);
  await captureScreen(page, 'splits-create-typed-number');
  await page.getByRole('checkbox').click();
  await getButton(page, /^Choose from contacts/).click();
  await page.getByRole('checkbox', { name: 'Priya Sharma' }).click();
  await captureScreen(page, 'splits-create-contacts');
  await getButton(page, 'Done').click();
  await captureScreen(page, 'splits-create-equal');
  await getButton(page, 'Review').click();
  await getField(page, `Name for ${INVITEE.mobile}`).fill('Noah');
  await captureScreen(page, 'splits-review');
  await getButton(page, 'Back').click();
  await getButton(page, 'Custom').click();
  await getField(page, 'Share for Priya Sharma').fill('20');
  await captureScreen(page, 'splits-create-custom');
  await getButton(page, 'Bill total currency: AUD').click();
  await getButton(page, /^IDR/).click();
  await captureScreen(
    page,
    'splits-create-currency-changed',
    getField(page, 'Bill total')
  );
  await getField(page, 'Bill total').fill('125,000,000');
  await getField(page, 'Share for You').fill('62,500,000');
  await getButton(page, 'Review').click();
  await page.setViewportSize({ width: 320, height: 568 });
  await getButton(page, 'Add people').scrollIntoViewIfNeeded();
  await captureScreen(page, 'splits-create-custom-invalid');
});

test('splits: as the owner', async ({ page, context }) => {
  const owner = await createUser({ legalName: 'Mia Tran' });
  const jack = await createUser({ ...TYPICAL_USER, legalName: "Jack O'Brien" });
  const priya = await createUser({ legalName: 'Priya Sharma' });
  await createSplit(owner, [priya, jack], VILLA);
  const { shares } = await createSplit(owner, [jack, priya, INVITEE]);
  await callApi(jack, 'POST', `/split-shares/${shares[1].id}/pay`, {
    stepUpProof: { password: jack.password },
  });
  await openApp(page, owner);
  await getButton(page, 'Split').click();
  await expect(getButton(page, /^Dinner in Shibuya/)).toBeVisible();
  await captureScreen(page, 'splits-list-owed-to-me');
  await getButton(page, /^Dinner in Shibuya/).click();
  await expect(getButton(page, 'Remind 2 people')).toBeVisible();
  await captureScreen(page, 'splits-detail-owner');
  await getButton(page, /^Priya S\./).click();
  await captureScreen(page, 'splits-detail-share-actions');
  await getButton(page, 'Send a reminder').click();
  await getButton(page, `Remind ${INVITEE.mobile}`).click();
  await expect(getText(page, /^You can remind again/)).toBeVisible();
  await captureScreen(page, 'splits-detail-reminded');
  await getButton(page, 'Cancel split').click();
  await captureScreen(page, 'splits-detail-cancel');
  await getButton(page, 'Cancel open requests').click();
  await expect(getText(page, 'Split cancelled')).toBeVisible();
  await context.setOffline(true);
  await captureScreen(page, 'splits-detail-cancelled-offline');
  await getButton(page, 'Back').click();
  await captureScreen(page, 'splits-list-offline');
});

test('splits: as a participant', async ({ page }) => {
  const owner = await createUser(EXTREME_USER);
  const participant = await createUser(TYPICAL_USER);
  await createSplit(owner, [participant], VILLA);
  await createSplit(owner, [participant, INVITEE]);
  await openApp(page, participant);
  await expect(getButton(page, /^2 requests to pay/)).toBeVisible();
  await captureScreen(page, 'splits-on-home');
  await getButton(page, /^2 requests to pay/).click();
  await expect(getButton(page, /^Two weeks/)).toBeVisible();
  await captureScreen(page, 'splits-list-owed-by-me');
  await getButton(page, /^Two weeks/).click();
  await expect(getButton(page, /^Pay Rp/)).toBeVisible();
  await captureScreen(page, 'splits-detail-long-amounts');
  await getButton(page, /^Pay Rp/).click();
  await expect(getText(page, /is too low$/)).toBeVisible();
  await captureScreen(page, 'splits-pay-insufficient');
  await getButton(page, 'Close').click();
  await getButton(page, 'Back').click();
  await getButton(page, /^Dinner in Shibuya/).click();
  await expect(getButton(page, 'Decline')).toBeVisible();
  await captureScreen(page, 'splits-detail-participant');
  await getButton(page, 'Decline').click();
  await captureScreen(page, 'splits-detail-decline');
  await getButton(page, 'Not now').click();
  await getButton(page, 'Pay ¥6,000').click();
  await captureScreen(page, 'splits-pay');
  await getButton(page, /^From JPY wallet/).click();
  await getButton(page, /^AUD/).click();
  await expect(getButton(page, /^Confirm and pay \$/)).toBeEnabled();
  await captureScreen(page, 'splits-pay-other-wallet');
  await getButton(page, /^Confirm and pay \$/).click();
  await confirmWithPassword(page, participant);
  await expect(getButton(page, 'Done')).toBeVisible();
  await captureScreen(page, 'splits-receipt');
});

test('splits: paying with an expired quote', async ({ page }) => {
  const owner = await createUser({ legalName: 'Priya Sharma' });
  const participant = await createUser(TYPICAL_USER);
  await createSplit(owner, [participant, INVITEE]);
  await page.clock.install();
  await openApp(page, participant);
  await getButton(page, /^Dinner in Shibuya/).click();
  await getButton(page, 'Pay ¥6,000').click();
  await getButton(page, /^From JPY wallet/).click();
  await getButton(page, /^AUD/).click();
  await expect(getButton(page, /^Confirm and pay \$/)).toBeEnabled();
  await page.clock.fastForward(31_000);
  await expect(getButton(page, 'Refresh rate')).toBeVisible();
  await captureScreen(page, 'splits-pay-expired', getText(page, 'Expired'));
});

test('splits: an error toast with a two-button footer', async ({ page }) => {
  const owner = await createUser({ legalName: 'Priya Sharma' });
  const participant = await createUser(TYPICAL_USER);
  const { shares } = await createSplit(owner, [participant, INVITEE]);
  await failRequests(page, `/split-shares/${shares[1].id}/decline`);
  await openApp(page, participant);
  await getButton(page, /^Dinner in Shibuya/).click();
  await getButton(page, 'Decline').click();
  await getButton(page, 'Decline request').click();
  await expect(getButton(page, 'Not now')).toBeHidden();
  await expect(page.getByRole('status')).toBeVisible();
  await captureScreen(page, 'splits-detail-decline-failed');
});

test('splits: summary loading and error', async ({ page }) => {
  await failRequests(page, 'splitSummary');
  await openAppAsNewUser(page);
  await getButton(page, 'Split').click();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'splits-summary-error');
  await stallRequests(page, 'splitSummary');
  await getButton(page, 'Retry').click();
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, 'splits-summary-loading');
});

test('splits: loading and error', async ({ page }) => {
  await stallRequests(page, '/split-shares');
  await openAppAsNewUser(page);
  await getButton(page, 'Split').click();
  await openTab(page, 'You owe');
  await captureScreen(page, 'splits-list-loading');
  await failRequests(page, '/split-shares');
  await getButton(page, 'Open').click();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'splits-list-error');
});

test('splits: a detail that does not load', async ({ page }) => {
  const owner = await openAppAsNewUser(page);
  const { id } = await createSplit(owner, [await createUser()]);
  await stallRequests(page, `/splits/${id}`);
  await page.goto(`/splits/${id}`);
  await expect(getText(page, 'Split bill')).toBeVisible();
  await captureScreen(page, 'splits-detail-loading');
  await failRequests(page, `/splits/${id}`);
  await page.goto(`/splits/${id}`);
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'splits-detail-error');
});

test('splits: linking a card purchase', async ({ page }) => {
  const user = await createUser(TYPICAL_USER);
  await payWithCard(user);
  await openApp(page, user);
  await getButton(page, 'Split').click();
  await getButton(page, 'New split').click();
  await getButton(page, 'Bill total currency: AUD').click();
  await getButton(page, /^EUR/).click();
  await getField(page, 'Bill total').fill('40');
  await getField(page, "What's it for?").fill('Dinner');
  await getButton(page, 'Add people').click();
  await page.getByRole('searchbox').fill(INVITEE.mobile);
  await getButton(page, 'Done').click();
  await getButton(page, 'Review').click();
  await page.getByRole('switch').click();
  await captureScreen(page, 'splits-review-purchase');
});
