import { SEEDED_OPERATOR } from '../../dev/seededLogins';
import { SERVER_URL } from './server';

/** An authenticator code works once, so two sign-ins need 30 seconds between them. */
export async function openBackOffice(context) {
  const page = await context.newPage();
  await page.goto(`${SERVER_URL}/dev/`);
  const code = await page.locator('#operator-code').textContent();

  await page.goto(`${SERVER_URL}/admin/`);
  await page.getByLabel('Email').fill(SEEDED_OPERATOR.email);
  await page.getByLabel('Password').fill(SEEDED_OPERATOR.password);
  await page.getByLabel('Authenticator code').fill(code);
  await page.getByRole('button', { name: 'Sign in' }).click();
  await page.waitForURL(`${SERVER_URL}/admin/`);
  return page;
}

/** Resolves the oldest open dispute of `user`. */
export async function resolveDispute(
  backOfficePage,
  user,
  { actionLabel, note }
) {
  const query = new URLSearchParams({ q: user.email, state__exact: 'open' });
  await backOfficePage.goto(`${SERVER_URL}/admin/disputes/dispute/?${query}`);
  await backOfficePage.locator('#result_list tbody a').first().click();
  await backOfficePage.getByRole('link', { name: actionLabel }).click();
  await backOfficePage.getByLabel('Reason').fill(note);
  await backOfficePage.getByRole('button', { name: actionLabel }).click();
  await backOfficePage.locator('.messagelist .success').waitFor();
}
