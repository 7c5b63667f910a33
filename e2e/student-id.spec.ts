import { expect, test } from '@playwright/test';
import { format, parseISO } from 'date-fns';
import {
  getButton,
  getField,
  getText,
  openApp,
  openAppAsNewUser,
  openTab,
} from './support/app';
import { approveStudentId, openBackOffice } from './support/backOffice';
import { decodeQrCode } from './support/qrCodes';
import { createUser } from './support/server';
import {
  DOCUMENT_FILE,
  attachFile,
  createStudentId,
  expireStudentId,
  fillApplication,
  getStudentQrCode,
  openOffersAsStudent,
  rejectStudentId,
  setStudentIdLastDay,
} from './support/students';

async function openApplication(page) {
  const user = await openAppAsNewUser(page);
  await openTab(page, 'Offers');
  await getButton(page, 'Apply as a student').click();
  return user;
}

test('acceptance 10: an approved ID shows a QR code of its number', async ({
  page,
}) => {
  await openOffersAsStudent(page);

  await getButton(page, 'Student ID').click();

  expect(await decodeQrCode(getStudentQrCode(page))).toBe('S20418837');
});

test('acceptance 10: an ID that was valid until yesterday is expired and has no QR code', async ({
  page,
}) => {
  const user = await openOffersAsStudent(page);
  await getButton(page, 'Student ID').click();
  await expect(getStudentQrCode(page)).toBeVisible();

  await expireStudentId(user);

  await expect(getText(page, 'Expired')).toBeVisible();
  await expect(getStudentQrCode(page)).toBeHidden();
});

test('an application that an operator approves opens the offers list', async ({
  page,
  context,
}) => {
  const user = await openApplication(page);
  await fillApplication(page);
  await getButton(page, 'Send application').click();
  await expect(getText(page, 'Pending')).toBeVisible();

  await approveStudentId(await openBackOffice(context), user);
  await expect(getStudentQrCode(page)).toBeVisible();
  await getButton(page, 'Back').click();

  await expect(getButton(page, /^Student fares/)).toBeVisible();
  await expect(getButton(page, /Ends /).first()).toBeVisible();
});

test('a document that the server cannot read is rejected beside its field', async ({
  page,
}) => {
  await openApplication(page);
  await fillApplication(page);
  await attachFile(page, 'Enrolment document: Files', {
    ...DOCUMENT_FILE,
    buffer: Buffer.from('plain text'),
  });

  await getButton(page, 'Send application').click();

  await expect(getText(page, /^We couldn't open that document/)).toBeVisible();
});

test("a rejected application shows the operator's reason", async ({ page }) => {
  const user = await createUser();
  await createStudentId(user, { isApproved: false });
  await rejectStudentId(user, 'The letter is from last year.');
  await openApp(page, user);

  await openTab(page, 'Offers');
  await getButton(page, 'Student ID').click();

  await expect(getText(page, 'The letter is from last year.')).toBeVisible();
  await expect(getButton(page, 'Apply again')).toBeVisible();
});

test('an operator approves the corrected details of an application', async ({
  page,
  context,
}) => {
  const user = await openAppAsNewUser(page);
  await createStudentId(user, { isApproved: false });
  await openTab(page, 'Offers');
  await getButton(page, 'View application').click();
  await getButton(page, 'Edit application').click();
  await getField(page, 'ID number').fill('S99');
  await attachFile(page, 'Enrolment document: Files', DOCUMENT_FILE);
  await getButton(page, 'Send changes').click();
  await expect(getText(page, 'S99')).toBeVisible();

  await approveStudentId(await openBackOffice(context), user);

  expect(await decodeQrCode(getStudentQrCode(page))).toBe('S99');
});

for (const timeZone of ['America/Los_Angeles', 'Pacific/Auckland']) {
  test.describe(`in ${timeZone}`, () => {
    test.use({ timezoneId: timeZone });

    test('an ID shows its QR code on its last day', async ({ page }) => {
      const user = await openOffersAsStudent(page);
      await getButton(page, 'Student ID').click();
      const today = new Date().toLocaleDateString('en-CA', { timeZone });

      await setStudentIdLastDay(user, today);

      await expect(
        getText(page, format(parseISO(today), 'd MMMM yyyy'))
      ).toBeVisible();
      await expect(getStudentQrCode(page)).toBeVisible();
    });
  });
}
