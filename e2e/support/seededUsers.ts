// Tests share the seeded accounts, so they only read them.
import { STUDENT_EMAIL, TRAVELLER_EMAIL } from '../../dev/seededLogins';
import { openApp } from './app';
import { callServer } from './server';

function createLogin(email) {
  return callServer('POST', '/dev/logins', { email });
}

export async function openAppAsSeededTraveller(page) {
  await openApp(page, await createLogin(TRAVELLER_EMAIL));
}

export async function openAppAsSeededStudent(page) {
  await openApp(page, await createLogin(STUDENT_EMAIL));
}
