import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from '@playwright/test';
import { SEEDED_OPERATOR } from '../../dev/seededLogins';
import { SERVER_URL } from './server';

/** An authenticator code works once, so this waits for one that no other test has reserved. */
async function reserveOperatorCode(page) {
  const { outputDir } = test.info().project;
  mkdirSync(outputDir, { recursive: true });
  let code;
  await expect(async () => {
    await page.goto(`${SERVER_URL}/dev/`);
    code = await page.locator('#operator-code').textContent();
    // The `wx` flag fails if another worker has created the file.
    writeFileSync(join(outputDir, `operator-${code}.lock`), '', { flag: 'wx' });
  }).toPass({ intervals: [2_000] });
  return code;
}

export async function openBackOffice(context) {
  const page = await context.newPage();
  const code = await reserveOperatorCode(page);

  await page.goto(`${SERVER_URL}/admin/`);
  await page.getByLabel('Email').fill(SEEDED_OPERATOR.email);
  await page.getByLabel('Password').fill(SEEDED_OPERATOR.password);
  await page.getByLabel('Authenticator code').fill(code);
  await page.getByRole('button', { name: 'Sign in' }).click();
  await page.waitForURL(`${SERVER_URL}/admin/`);
  return page;
}

/** Runs an operator action on the first record of the list at `listPath`. */
async function runOperatorAction(
  backOfficePage,
  listPath,
  { actionLabel, note }
) {
  await backOfficePage.goto(SERVER_URL + listPath);
  await backOfficePage.locator('#result_list tbody a').first().click();
  await backOfficePage.getByRole('link', { name: actionLabel }).click();
  await backOfficePage.getByLabel('Reason').fill(note);
  await backOfficePage.getByRole('button', { name: actionLabel }).click();
  await backOfficePage.locator('.messagelist .success').waitFor();
}

/** Resolves the oldest open dispute of `user`. */
export function resolveDispute(backOfficePage, user, action) {
  const query = new URLSearchParams({ q: user.email, state__exact: 'open' });
  return runOperatorAction(
    backOfficePage,
    `/admin/disputes/dispute/?${query}`,
    action
  );
}

export function approveStudentId(backOfficePage, user) {
  const query = new URLSearchParams({ q: user.email, state__exact: 'pending' });
  return runOperatorAction(
    backOfficePage,
    `/admin/students/studentid/?${query}`,
    { actionLabel: 'Approve', note: 'The document matches the application.' }
  );
}
