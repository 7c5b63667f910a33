import { expect, test } from '@playwright/test';
import { getButton, openAppAsNewUser, openTab } from '../support/app';
import { captureReadStates, openProfileLink } from '../support/profile';
import { captureScreen } from '../support/screenshots';
import { YOUTH_DOB, createStudentId } from '../support/students';

test('card type', async ({ page }) => {
  const user = await openAppAsNewUser(page, { dob: YOUTH_DOB });
  await openTab(page, 'Offers');
  await expect(getButton(page, 'Upgrade for free')).toBeVisible();
  await captureScreen(page, 'offers-upgrade-youth');
  await openProfileLink(page, 'Card type');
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
  await openAppAsNewUser(page);
  await captureReadStates(page, 'Card type', '/card-program', 'card-program');
  await expect(getButton(page, 'Apply as a student')).toBeVisible();
  await context.setOffline(true);
  await captureScreen(page, 'card-program-over-30-offline');
});
