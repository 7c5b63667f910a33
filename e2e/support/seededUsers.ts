// The accounts that server/dev/seeds creates. Tests share them, so they only read them.
import { openApp } from './app';
import { callServer } from './server';

export const TRAVELLER_EMAIL = 'mia@example.com';
export const STUDENT_EMAIL = 'student@example.com';

export async function openAppAsSeededUser(page, email) {
  await openApp(page, await callServer('POST', '/dev/logins', { email }));
}
