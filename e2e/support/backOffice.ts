import { SERVER_URL, callServer } from './server';

/** Signs in as a new operator, because an operator's authenticator code works only once. */
export async function openBackOffice(context) {
  const page = await context.newPage();
  await page.goto(`${SERVER_URL}/admin/`);
  const { email, password, code } = await callServer('POST', '/dev/operators');
  await page.getByLabel('Email').fill(email);
  await page.getByLabel('Password').fill(password);
  await page.getByLabel('Authenticator code').fill(code);
  await page.getByRole('button', { name: 'Sign in' }).click();
  await page.waitForURL(`${SERVER_URL}/admin/`);
  return page;
}

export async function openFirstRecord(
  backOfficePage,
  modelPath,
  searchText,
  state
) {
  const query = new URLSearchParams({ q: searchText, state__exact: state });
  await backOfficePage.goto(`${SERVER_URL}/admin/${modelPath}/?${query}`);
  await backOfficePage.locator('#result_list tbody a').first().click();
}

export function openUserPage(backOfficePage, user) {
  return backOfficePage.goto(
    `${SERVER_URL}/admin/users/user/${user.id}/change/`
  );
}

export async function performAction(
  backOfficePage,
  { actionLabel, note = 'Checked by phone' }
) {
  await backOfficePage.getByRole('link', { name: actionLabel }).click();
  await backOfficePage.getByLabel('Reason').fill(note);
  await backOfficePage.getByRole('button', { name: actionLabel }).click();
  await backOfficePage.locator('.messagelist .success').waitFor();
}

/** Acts on the oldest open dispute of `user`. */
export async function runDisputeAction(backOfficePage, user, action) {
  await openFirstRecord(backOfficePage, 'disputes/dispute', user.email, 'open');
  await performAction(backOfficePage, action);
}

/** Approves the pending student ID of `user`. */
export async function approveStudentId(backOfficePage, user) {
  await openFirstRecord(
    backOfficePage,
    'students/studentid',
    user.email,
    'pending'
  );
  await performAction(backOfficePage, {
    actionLabel: 'Approve',
    note: 'The enrolment letter matches.',
  });
}

export function openQueuedCase(backOfficePage, user) {
  return openFirstRecord(
    backOfficePage,
    'support/supportcase',
    user.email,
    'awaiting_response'
  );
}

/** Responds on the page that `openQueuedCase` opened. */
export async function respondToCase(backOfficePage, text) {
  await backOfficePage.getByLabel('Reply').fill(text);
  await backOfficePage.getByRole('button', { name: 'Send reply' }).click();
  await backOfficePage.locator('.messagelist .success').waitFor();
}

export function closeCase(backOfficePage) {
  return performAction(backOfficePage, {
    actionLabel: 'Close case',
    note: 'Resolved.',
  });
}

export async function acceptRateJump(backOfficePage, currency) {
  await openFirstRecord(backOfficePage, 'rates/ratejump', currency, 'open');
  await performAction(backOfficePage, {
    actionLabel: 'Accept the new rate',
    note: 'The central bank publishes the same rate.',
  });
}
