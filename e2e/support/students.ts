import { PNG } from 'pngjs';
import { getButton, getField, openApp, openTab } from './app';
import { pickDate } from './datePicker';
import { formatSydneyDate } from './dates';
import { callServer, createUser } from './server';

const CURRENT_YEAR = new Date().getFullYear();

export const YOUTH_DOB = `${CURRENT_YEAR - 22}-03-14`;

export const PHOTO_FILE = {
  name: 'portrait.png',
  mimeType: 'image/png',
  buffer: drawGreyPng(),
};

export const DOCUMENT_FILE = {
  name: 'Confirmation of enrolment, semester 1.pdf',
  mimeType: 'application/pdf',
  buffer: Buffer.from(`%PDF-1.4
1 0 obj <</Type /Catalog /Pages 2 0 R>> endobj
2 0 obj <</Type /Pages /Kids [3 0 R] /Count 1>> endobj
3 0 obj <</Type /Page /Parent 2 0 R /MediaBox [0 0 595 842]>> endobj
trailer <</Root 1 0 R>>
%%EOF`),
};

function drawGreyPng() {
  const image = new PNG({ width: 400, height: 400 });
  image.data.fill(180);
  return PNG.sync.write(image);
}

/** Gives `user` an ID, which is approved unless `fields.isApproved` is false. */
export function createStudentId(user, fields = {}) {
  return callServer('POST', `/dev/users/${user.id}/student-id`, fields);
}

export function rejectStudentId(user, reason) {
  return callServer('POST', `/dev/users/${user.id}/student-id/reject`, {
    reason,
  });
}

export function setStudentIdLastDay(user, validUntil) {
  return callServer('PATCH', `/dev/users/${user.id}/student-id`, {
    validUntil,
  });
}

/** Sets the approved ID's `validUntil` to yesterday in Sydney. */
export function expireStudentId(user) {
  const date = new Date(formatSydneyDate(Date.now()));
  date.setUTCDate(date.getUTCDate() - 1);
  return setStudentIdLastDay(user, date.toISOString().slice(0, 10));
}

export async function openOffersAsStudent(page) {
  const user = await createUser({ legalName: 'Mia Tran', dob: YOUTH_DOB });
  await createStudentId(user, { idNumber: 'S20418837' });
  await openApp(page, user);
  await openTab(page, 'Offers');
  return user;
}

export function getStudentQrCode(page) {
  return page.getByRole('img', { name: 'Student ID QR code' });
}

export function searchOffers(page, searchText) {
  return page
    .getByRole('searchbox', { name: 'Search offers' })
    .fill(searchText);
}

export async function openOffer(page, partner) {
  await searchOffers(page, partner);
  await page.getByRole('heading', { name: 'Results' }).waitFor();
  await getButton(page, new RegExp(`^${partner}`)).click();
}

export async function attachFile(page, buttonName, file) {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, buttonName).click();
  await (await fileChooser).setFiles(file);
}

export async function fillApplication(page) {
  await getField(page, 'Institution').fill('Southern Coast University');
  await getField(page, 'ID number').fill('S20418837');
  await pickDate(page, 'Valid until', `${CURRENT_YEAR + 1}-03-31`);
  await attachFile(page, 'Your photo: Photos', PHOTO_FILE);
  await attachFile(page, 'Enrolment document: Files', DOCUMENT_FILE);
}
