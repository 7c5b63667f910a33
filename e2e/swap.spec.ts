import { expect, test } from '@playwright/test';
import { getButton, getField, openAppAsNewUser, openTab } from './support/app';

test.beforeEach(async ({ page }) => {
  await page.clock.install();
  await openAppAsNewUser(page, { balances: { AUD: '100' } });
  await getButton(page, 'Swap').click();
  await getField(page, 'You swap').fill('50');
  await expect(getButton(page, 'Confirm')).toBeEnabled();
});

test('acceptance 3: a swap of AUD 50 leaves 50 and credits the quoted euros', async ({
  page,
}) => {
  const quotedAmount = await getField(page, 'You get').inputValue();

  await getButton(page, 'Confirm').click();
  await getButton(page, 'Done').click();
  await openTab(page, 'Wallets');

  await expect(getButton(page, /^AUD/)).toContainText('$50.00');
  await expect(getButton(page, /^EUR/)).toContainText(`€${quotedAmount}`);
});

test('acceptance 4: after 31 seconds a quote must be refreshed', async ({
  page,
}) => {
  await page.clock.fastForward(31_000);

  await expect(getButton(page, 'Confirm')).toBeDisabled();
  await expect(getButton(page, 'Refresh rate')).toBeVisible();
});
