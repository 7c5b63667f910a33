import { expect, test } from '@playwright/test';
import { getButton, getField, openAppAsNewUser, openTab } from './support/app';
import { acceptRateJump, openBackOffice } from './support/backOffice';
import { publishRateJump, swapOnOtherDevice } from './support/swaps';

let user;

test.beforeEach(async ({ page }) => {
  await page.clock.install();
  user = await openAppAsNewUser(page, { balances: { AUD: '100' } });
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

test('digits are grouped around the caret while an amount is edited', async ({
  page,
}) => {
  const field = getField(page, 'You swap');
  await field.fill('');
  await field.pressSequentially('1250,5');

  for (let pressCount = 0; pressCount < 4; pressCount += 1) {
    await field.press('ArrowLeft');
  }
  await page.keyboard.type('789');

  await expect(field).toHaveValue('1,278,950.5');
});

test('replacing the first zero of 1,000 with 5 gives 1,500', async ({
  page,
}) => {
  const field = getField(page, 'You swap');
  await field.fill('1000');

  for (const key of ['ArrowLeft', 'ArrowLeft', 'Backspace', '5']) {
    await field.press(key);
  }

  await expect(field).toHaveValue('1,500');
});

test('acceptance 4: after 31 seconds a quote must be refreshed', async ({
  page,
}) => {
  await page.clock.fastForward(31_000);

  await expect(getButton(page, 'Confirm')).toBeDisabled();
  await expect(getButton(page, 'Refresh rate')).toBeVisible();
});

test('a quote that another device expired can be refreshed and confirmed', async ({
  page,
}) => {
  await swapOnOtherDevice(user);
  await getButton(page, 'Confirm').click();
  await expect(page.getByRole('alert')).toContainText('made another swap');

  await getButton(page, 'Refresh rate').click();
  await getButton(page, 'Confirm').click();

  await expect(getButton(page, 'Done')).toBeVisible();
});

test('the error of a quote that expired during Confirm clears on refresh', async ({
  page,
}) => {
  await page.route('**/api/v1/swaps', async (route) => {
    await page.clock.fastForward(3_000);
    const json = { code: 'quote_expired', message: 'That rate has expired.' };
    await route.fulfill({ status: 422, json });
  });
  await page.clock.fastForward(27_000);
  await getButton(page, 'Confirm').click();
  await expect(page.getByRole('alert')).toContainText('expired');

  await getButton(page, 'Refresh rate').click();

  await expect(getButton(page, 'Confirm')).toBeEnabled();
  await expect(page.getByText('That rate has expired.')).toBeHidden();
});

test('a currency is paused after a jump until an operator accepts it', async ({
  page,
  context,
}) => {
  await publishRateJump(user, 'ZAR');
  await getButton(page, 'You get currency: EUR').click();
  await getButton(page, /^ZAR/).click();
  await expect(page.getByRole('alert')).toContainText('ZAR swaps are paused');

  await acceptRateJump(await openBackOffice(context), 'ZAR');
  await getButton(page, 'Refresh rate').click();

  await expect(getButton(page, 'Confirm')).toBeEnabled();
});
