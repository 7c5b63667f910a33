import { expect, test } from '@playwright/test';
import { getButton, getField, getText, openApp } from '../support/app';
import { createSplit, selectPerson } from '../support/payments';
import { createEventSender } from '../support/purchases';
import { captureScreen, captureWebPage } from '../support/screenshots';
import {
  PARIS_DINNER,
  callApi,
  createUser,
  readInbox,
} from '../support/server';
import { confirmWithPassword } from '../support/stepUp';

test('split changes: a refund, cash and a new person', async ({ page }) => {
  const balances = { EUR: '100' };
  const owner = await createUser({ balances });
  const jack = await createUser({ balances, legalName: "Jack O'Brien" });
  const priya = await createUser({ legalName: 'Priya Sharma' });
  const sendEvent = createEventSender(owner, PARIS_DINNER);
  await sendEvent('purchase', '90.00');
  const { results } = await callApi(owner, 'GET', '/transactions');
  const { id, shares } = await createSplit(owner, [jack, priya], {
    title: 'Chez Margot',
    total: '90',
    currency: 'EUR',
    sourceTransactionId: results[0].id,
  });
  await callApi(jack, 'POST', `/split-shares/${shares[1].id}/pay`, {
    stepUpProof: { password: jack.password },
  });
  await sendEvent('refund', '30.00');
  await openApp(page, owner);
  await page.goto(`/splits/${id}`);
  const repayButton = getButton(page, 'Pay back €10.00 to Jack O.');
  await expect(repayButton).toBeVisible();
  await captureScreen(page, 'splits-detail-refunded');
  await repayButton.click();
  await captureScreen(page, 'splits-repay');
  await getButton(page, 'Confirm and pay €10.00').click();
  await confirmWithPassword(page, owner);
  await getButton(page, 'Done').click();
  await getButton(page, /^Priya S\./).click();
  await getButton(page, 'Mark as paid in cash').click();
  await expect(getButton(page, 'Mark as paid')).toBeVisible();
  await captureScreen(page, 'splits-mark-paid');
  await getButton(page, 'Mark as paid').click();
  await getButton(page, 'Add a person').click();
  await getButton(page, 'Choose a person').click();
  await selectPerson(page, '0491 571 804');
  await getField(page, 'Name for 0491 571 804').fill('Noah Kim');
  await captureScreen(page, 'splits-add-person');
  await getButton(page, 'Send request').click();
  await expect(getButton(page, /^Noah Kim/)).toBeVisible();
  await captureScreen(page, 'splits-detail-divided-again');
});

test('split changes: a shortfall, then a cancelled request', async ({
  page,
}) => {
  const owner = await createUser({ legalName: 'Priya Sharma' });
  const participant = await createUser({
    balances: { AUD: '20', JPY: '4000' },
  });
  const { shares } = await createSplit(owner, [participant], { total: '9000' });
  await openApp(page, participant);
  await getButton(page, /^Dinner in Shibuya/).click();
  await getButton(page, 'Pay ¥4,500').click();
  await expect(getButton(page, 'Confirm and pay ¥4,500')).toBeEnabled();
  await captureScreen(page, 'splits-pay-shortfall');
  await getButton(page, 'Close').click();
  await callApi(owner, 'POST', `/split-shares/${shares[1].id}/cancel`);
  await expect(getText(page, "You're not in this split")).toBeVisible();
  await captureScreen(page, 'splits-detail-no-access');
});

test('split changes: the page of an invite', async ({ page }) => {
  const owner = await createUser({ legalName: 'Priya Sharma' });
  const invitee = await createUser({ isMobileConfirmed: false });
  const { id } = await createSplit(owner, [invitee]);
  await expect.poll(() => readInbox(invitee.mobile)).toHaveLength(1);
  const [{ body }] = await readInbox(invitee.mobile);
  await page.goto(body.split(' ').at(-1));
  await expect(getText(page, 'JPY 9,000')).toBeVisible();
  await captureWebPage(page, 'splits-invite');
  await callApi(owner, 'POST', `/splits/${id}/cancel`);
  await page.reload();
  await captureWebPage(page, 'splits-invite-ended');
});
