import { expect, test } from '@playwright/test';
import { getButton, openAppAsNewUser, openTab } from '../support/app';
import {
  captureScreen,
  failRequests,
  stallRequests,
} from '../support/screenshots';
import { YOUTH_DOB, createStudentId } from '../support/students';

async function openCardType(page) {
  await openTab(page, 'Profile');
  await getButton(page, 'Card type').click();
}

test('card type', async ({ page }) => {
  const user = await openAppAsNewUser(page, { dob: YOUTH_DOB });
  await openCardType(page);
  await expect(getButton(page, 'Get the youth card')).toBeVisible();
  await captureScreen(page, 'card-program-standard');
  await getButton(page, 'Get the youth card').click();
  await expect(getButton(page, 'Browse offers')).toBeVisible();
  await captureScreen(page, 'card-program-youth');
  await createStudentId(user);
  await expect(getButton(page, 'View student ID')).toBeVisible();
  await captureScreen(page, 'card-program-student');
});

test('card type without a working connection', async ({ page, context }) => {
  await stallRequests(page, '/card-program');
  await openAppAsNewUser(page);
  await openCardType(page);
  await captureScreen(page, 'card-program-loading');
  await failRequests(page, '/card-program');
  await page.reload();
  await openCardType(page);
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'card-program-error');
  await page.unrouteAll();
  await getButton(page, 'Retry').click();
  await expect(getButton(page, 'Apply as a student')).toBeVisible();
  await context.setOffline(true);
  await captureScreen(page, 'card-program-over-30-offline');
});
