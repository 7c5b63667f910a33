import { expect, test } from '@playwright/test';
import { getButton, getText, openAppAsNewUser, openTab } from '../support/app';
import {
  EXTREME_USER,
  captureScreen,
  failRequests,
  stallRequests,
} from '../support/screenshots';
import {
  createStudentId,
  expireStudentId,
  fillApplication,
  getStudentQrCode,
  openOffersAsStudent,
  rejectStudentId,
} from '../support/students';

const REJECTION_REASON =
  'Your enrolment letter is from last year. Upload one for this semester.';

async function openStudentId(page) {
  await openTab(page, 'Offers');
  await getButton(page, 'Student ID').click();
}

test('student application', async ({ page }) => {
  const user = await openAppAsNewUser(page, EXTREME_USER);
  await openStudentId(page);
  await expect(getButton(page, 'Apply for a student ID')).toBeVisible();
  await captureScreen(page, 'student-id-empty');
  await getButton(page, 'Apply for a student ID').click();
  await captureScreen(page, 'student-id-form');
  await page.evaluate("localStorage.deniedPermissions = 'camera'");
  await getButton(page, 'Your photo: Camera').click();
  await captureScreen(page, 'student-id-form-camera-denied');
  await getButton(page, 'Send application').click();
  await captureScreen(page, 'student-id-form-errors');
  await fillApplication(page);
  await captureScreen(page, 'student-id-form-filled');
  await getButton(page, 'Send application').click();
  await expect(getText(page, 'Pending')).toBeVisible();
  await captureScreen(page, 'student-id-pending');
  await getButton(page, 'Edit application').click();
  await captureScreen(page, 'student-id-correction');
  await rejectStudentId(user, REJECTION_REASON);
  await expect(getText(page, /no longer in review/)).toBeVisible();
  await captureScreen(page, 'student-id-correction-reviewed');
  await getButton(page, 'Close').click();
  await expect(getButton(page, 'Apply again')).toBeVisible();
  await captureScreen(page, 'student-id-rejected');
});

test('student ID', async ({ page, context }) => {
  const user = await openOffersAsStudent(page);
  await getButton(page, 'Student ID').click();
  await expect(getStudentQrCode(page)).toBeVisible();
  await captureScreen(page, 'student-id-approved');
  await context.setOffline(true);
  await captureScreen(page, 'student-id-approved-offline');
  await context.setOffline(false);
  await expireStudentId(user);
  await expect(getText(page, 'Expired')).toBeVisible();
  await captureScreen(page, 'student-id-expired');
  await createStudentId(user);
  await createStudentId(user, { isApproved: false });
  await expect(getText(page, "We're reviewing your renewal")).toBeVisible();
  await captureScreen(page, 'student-id-renewal-pending');
  await rejectStudentId(user, REJECTION_REASON);
  await expect(getText(page, "We couldn't approve your renewal")).toBeVisible();
  await captureScreen(page, 'student-id-renewal-rejected');
});

test('student ID without data', async ({ page }) => {
  await stallRequests(page, '/student-id');
  await openAppAsNewUser(page);
  await openStudentId(page);
  await captureScreen(page, 'student-id-loading');
  await failRequests(page, '/student-id');
  await page.reload();
  await openStudentId(page);
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'student-id-error');
});
