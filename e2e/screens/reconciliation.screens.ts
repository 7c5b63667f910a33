import { test } from '@playwright/test';
import { openBackOffice } from '../support/backOffice';
import { createUserWithNewCardLoad } from '../support/payments';
import { openMismatchQueue, plantMismatch } from '../support/reconciliation';
import {
  EXTREME_USER,
  TYPICAL_USER,
  captureBackOffice,
  captureWebPage,
} from '../support/screenshots';
import { createUser, payWithCard } from '../support/server';

test('a settlement mismatch and its report', async ({ page, context }) => {
  await payWithCard(await createUser(TYPICAL_USER));
  await plantMismatch(page, 'unequal');
  await captureWebPage(page, 'console-reconciliation', 1280);

  const backOfficePage = await openBackOffice(context);
  await openMismatchQueue(backOfficePage);
  await captureBackOffice(backOfficePage, 'mismatches');
  await backOfficePage.locator('#result_list tbody a').first().click();
  await captureBackOffice(backOfficePage, 'mismatch');
  await backOfficePage.getByRole('link', { name: /^Card issuer/ }).click();
  await captureBackOffice(backOfficePage, 'settlement-report');
  await backOfficePage
    .getByRole('link', { name: /Settlement reports/ })
    .click();
  await captureBackOffice(backOfficePage, 'settlement-reports');
});

test('balances', async ({ context }) => {
  await createUser(EXTREME_USER);
  await createUserWithNewCardLoad();
  await payWithCard(await createUser(TYPICAL_USER));
  await payWithCard(await createUser({ balances: {} }));

  const backOfficePage = await openBackOffice(context);
  await backOfficePage
    .getByRole('link', { name: 'Balances by currency' })
    .click();
  await captureBackOffice(backOfficePage, 'balances');
});
