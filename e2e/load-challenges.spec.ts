import { expect, test } from '@playwright/test';
import { getButton, getText } from './support/app';
import { avoidSydneyMidnight } from './support/dates';
import { openConnectedApp } from './support/liveUpdates';
import {
  getBankButton,
  sendLoadEvent,
  submitChallengedLoad,
} from './support/loads';

async function openBankPage(page) {
  const user = await openConnectedApp(page);
  await submitChallengedLoad(page, user, '100');
  return user;
}

async function cancelLoad(page) {
  await getButton(page, 'Close').click();
  await getButton(page, 'Cancel load').click();
  await expect(getText(page, 'Load cancelled')).toBeVisible();
}

test('an approved challenge credits the wallet and ends on Home', async ({
  page,
}) => {
  await openBankPage(page);

  await getBankButton(page, 'Approve payment').click();
  await getButton(page, 'Done').click();

  await expect(getButton(page, /^AUD/)).toContainText('$100.00');
});

test('a failed challenge keeps the amount and gives the reason', async ({
  page,
}) => {
  await openBankPage(page);

  await getBankButton(page, 'Fail the check').click();

  await expect(getText(page, /couldn't confirm it was you/)).toBeVisible();
  await expect(getButton(page, 'Load $100.00')).toBeEnabled();
});

test('an abandoned challenge frees the cap', async ({ page }) => {
  await avoidSydneyMidnight();
  await openBankPage(page);

  await cancelLoad(page);

  await expect(getText(page, /\$10,000 left today/)).toBeVisible();
});

test('a charge that succeeds after its cancellation is credited', async ({
  page,
}) => {
  const user = await openBankPage(page);
  await cancelLoad(page);
  await getButton(page, 'Close').click();

  await sendLoadEvent(user, 'charge_succeeded');

  await expect(getButton(page, /^AUD/)).toContainText('$100.00');
});

test('a challenge resumes from Home after the app was closed', async ({
  page,
}) => {
  await openBankPage(page);
  await page.reload();

  await getButton(page, 'Finish load').click();
  await getBankButton(page, 'Approve payment').click();
  await getButton(page, 'Done').click();

  await expect(getButton(page, /^AUD/)).toContainText('$100.00');
  await expect(getButton(page, 'Finish load')).toBeHidden();
});

test('the inbox item of a failed load opens its amount with another card', async ({
  page,
}) => {
  const user = await openBankPage(page);
  await page.goto('about:blank');
  await sendLoadEvent(user, 'charge_failed');
  await page.goto('/');

  await getButton(page, /^Inbox/).click();
  await getButton(page, /load didn't go through/).click();

  await expect(getButton(page, 'Load $100.00')).toBeEnabled();
  await expect(getButton(page, /Change$/)).toContainText('0193');
});
