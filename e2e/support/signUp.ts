import { randomUUID } from 'node:crypto';
import { getButton, getField } from './app';
import { pickDate } from './datePicker';
import { callServer } from './server';
import { enterSentCode } from './signIn';

/** Returns an unused email whose identity check ends in `outcome`. */
export async function createApplicantEmail(outcome = 'approve') {
  const email = `mia.${randomUUID().slice(0, 8)}@example.com`;
  await callServer('POST', '/dev/identity-outcomes', { email, outcome });
  return email;
}

export async function fillCredentials(page, email) {
  await getField(page, 'Email').fill(email);
  await getField(page, 'Mobile number').fill('0491 570 006');
  await getField(page, 'Password').fill('a long test password');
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

export async function submitPassport(page) {
  await getField(page, 'Passport number').fill('PA1234567');
  await getButton(page, 'Verify and get my card').click();
}

export async function signUp(page, outcome = 'approve') {
  const email = await createAccount(page, outcome);
  await fillPersonalDetails(page);
  await getButton(page, 'Continue').click();
  await submitPassport(page);
  return email;
}
