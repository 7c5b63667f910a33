// All tests use the same seeded accounts, so they only read them.
import { STUDENT_EMAIL, TRIP_USER_EMAIL } from '../../dev/seededLogins';
import { openApp } from './app';
import { callServer } from './server';

function createLogin(email) {
  return callServer('POST', '/dev/logins', { email });
}

export async function openAppAsSeededTripUser(page) {
  await openApp(page, await createLogin(TRIP_USER_EMAIL));
}

export async function openAppAsSeededStudent(page) {
  await openApp(page, await createLogin(STUDENT_EMAIL));
}
