import { expect } from '@playwright/test';
import { getButton, getField, getText } from './app';
import { SERVER_URL } from './server';
import { DOCUMENT_FILE, attachFile } from './students';

export const BILL_FILE = { ...DOCUMENT_FILE, name: 'bill.pdf' };

export async function chooseReason(page, reason) {
  await getButton(page, /^What went wrong/).click();
  await getButton(page, reason).click();
}

export async function fillOverchargeReport(page) {
  await chooseReason(page, 'The amount is wrong');
  await getField(page, 'Amount to get back (EUR)').fill('26');
  await getField(page, 'What happened?').fill('The bill was €14.');
  await attachFile(page, 'Evidence: Files', BILL_FILE);
  await expect(getButton(page, 'Remove bill.pdf')).toBeVisible();
}

export async function sendReport(page, buttonName = 'Send report') {
  await getButton(page, buttonName).click();
  await expect(getText(page, 'Our next update')).toBeVisible();
}

/** Presses a button beside the user's filed dispute in the dev console. */
export async function sendIssuerOutcome(consolePage, user, buttonName) {
  const query = new URLSearchParams({ email: user.email });
  await consolePage.goto(`${SERVER_URL}/dev/?${query}`);
  await consolePage
    .getByRole('button', { name: buttonName, exact: true })
    .click();
  await consolePage.getByRole('status').waitFor();
}
