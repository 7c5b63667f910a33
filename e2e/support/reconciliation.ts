import { SERVER_URL } from './server';

/** Reconciles from the dev console, with one mismatch of `kind` in the issuer's report. */
export async function plantMismatch(page, kind) {
  await page.goto(`${SERVER_URL}/dev/`);
  const panel = page.getByRole('region', { name: 'Reconciliation' });
  await panel.getByLabel('Partner').selectOption('card_issuer');
  await panel.getByLabel('Planted mismatch').selectOption(kind);
  await panel.getByRole('button', { name: 'Reconcile' }).click();
  await page.getByText(/^Open mismatches/).waitFor();
}

export async function openMismatchQueue(backOfficePage) {
  await backOfficePage.getByRole('link', { name: 'Queues' }).click();
  await backOfficePage
    .getByRole('link', { name: /Settlement mismatches/ })
    .first()
    .click();
}
