import { expect, test } from '@playwright/test';
import { getButton, openAppAsNewUser } from './support/app';

test("Swap's chart follows the currency pair", async ({ page }) => {
  await openAppAsNewUser(page);
  await getButton(page, 'Swap').click();

  await getButton(page, 'Reverse currencies').click();

  await expect(
    page.getByRole('img', {
      name: /1 EUR bought between [\d.]+ and [\d.]+ AUD/,
    })
  ).toBeVisible();
});
