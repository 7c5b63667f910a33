import { test } from '@playwright/test';
import { getButton, getText, openAppAsNewUser } from '../support/app';
import { captureReadStates } from '../support/profile';
import {
  TYPICAL_USER,
  captureScreen,
  failRequests,
} from '../support/screenshots';
import { payWithCard, sendCardEvent } from '../support/server';
import { createEndedTrip, holdDeposit } from '../support/trips';

test('statements', async ({ page, context }) => {
  const user = await openAppAsNewUser(page, TYPICAL_USER);
  await captureReadStates(page, 'Statements', '/statements', 'statements');
  await getText(page, 'Opening and closing balances').waitFor();
  await captureScreen(page, 'statements-month');
  await getButton(page, /Change$/).click();
  await captureScreen(page, 'statements-month-picker');
  await getButton(page, 'Close').click();
  await getButton(page, 'By trip').click();
  await captureScreen(page, 'statements-no-trips');
  await createEndedTrip(user);
  await getText(page, /^Your balances/).waitFor();
  await getText(page, /^What the trip cost you/).waitFor();
  await captureScreen(page, 'statements-trip-no-lines');
  await failRequests(page, '/statements/download');
  await getButton(page, 'Save or share').click();
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'statements-download-failed');
  await context.setOffline(true);
  await page.getByRole('radio', { name: 'CSV' }).click();
  await captureScreen(page, 'statements-offline');
});

test('expense export', async ({ page, context }) => {
  const user = await openAppAsNewUser(page, TYPICAL_USER);
  await payWithCard(user);
  await sendCardEvent(user, { type: 'authorization' });
  await holdDeposit(user);
  await captureReadStates(
    page,
    'Export expenses',
    '/expense-exports',
    'expense-export'
  );
  await getText(page, /^The total is/).waitFor();
  await captureScreen(page, 'expense-export');
  await getButton(page, /Change$/).click();
  await captureScreen(page, 'expense-export-dates');
  await getButton(page, 'Close').click();
  await page.getByRole('switch', { name: 'Work expenses only' }).click();
  await page.getByRole('radio', { name: 'CSV' }).click();
  await getText(page, /^Nothing here is tagged/).waitFor();
  await captureScreen(page, 'expense-export-no-work');
  await context.setOffline(true);
  await page.getByRole('radio', { name: 'PDF' }).click();
  await captureScreen(page, 'expense-export-offline');
});
