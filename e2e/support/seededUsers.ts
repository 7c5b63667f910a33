// All tests use the same seeded accounts, so they only read them.
import { MAIN_USER_EMAIL, STUDENT_EMAIL } from '../../dev/seededLogins';
import { openApp } from './app';
import { callServer } from './server';

function createLogin(email) {
  return callServer('POST', '/dev/logins', { email });
}

export async function openAppAsSeededMainUser(page) {
  await openApp(page, await createLogin(MAIN_USER_EMAIL));
}

export async function openAppAsSeededStudent(page) {
  await openApp(page, await createLogin(STUDENT_EMAIL));
}
