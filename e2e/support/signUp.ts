import { randomInt, randomUUID } from 'node:crypto';
import { getButton, getField } from './app';
import { pickDate } from './datePicker';
import { callServer } from './server';
import { enterSentCode } from './signIn';

export const APPLICANT_PASSWORD = 'a long test password';

/** Returns an unused email whose identity check ends in `outcome`. */
export async function createApplicantEmail(outcome = 'approve') {
  const email = `mia.${randomUUID().slice(0, 8)}@example.com`;
  await callServer('POST', '/dev/identity-outcomes', { email, outcome });
  return email;
}

export async function fillCredentials(page, email) {
  await getField(page, 'Email').fill(email);
  await getField(page, 'Mobile number').fill('0491 570 006');
  await getField(page, 'Password').fill(APPLICANT_PASSWORD);
}

/** Completes steps 1 and 2 on a fresh install. */
export async function createAccount(page, outcome = 'approve') {
  const email = await createApplicantEmail(outcome);
  await page.goto('/');
  await getButton(page, 'Create account').click();
  await fillCredentials(page, email);
  await enterSentCode(page, email, () => getButton(page, 'Continue').click());
  return email;
}

export async function fillPersonalDetails(
  page,
  { legalName = 'Mia Tran', dob = '2004-03-14' } = {}
) {
  await getField(page, 'Legal name').fill(legalName);
  await getField(page, 'Street address').fill('12 Wattle Street');
  await getField(page, 'Suburb').fill('Brunswick');
  await getField(page, 'Postcode').fill('3056');
  await pickDate(page, 'Date of birth', dob);
  await getButton(page, /^State/).click();
  await getButton(page, 'VIC').click();
}

/** Returns an unused number, because a duplicate identity goes to review. */
export function generatePassportNumber() {
  return `PB${randomInt(10_000_000, 100_000_000)}`;
}

export async function submitPassport(
  page,
  passportNumber = generatePassportNumber()
) {
  await getField(page, 'Passport number').fill(passportNumber);
  await getButton(page, 'Verify and get my card').click();
}

export async function signUp(
  page,
  outcome = 'approve',
  passportNumber = generatePassportNumber()
) {
  const email = await createAccount(page, outcome);
  await fillPersonalDetails(page);
  await getButton(page, 'Continue').click();
  await submitPassport(page, passportNumber);
  return email;
}
