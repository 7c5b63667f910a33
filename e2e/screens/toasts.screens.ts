import { expect, test } from '@playwright/test';
import { getButton, getField, getText } from '../support/app';
import { openCardTab, saveDailyLimit } from '../support/cards';
import {
  captureScreen,
  extendToasts,
  failRequests,
} from '../support/screenshots';

test.beforeEach(({ page }) => extendToasts(page));

test('toasts on a tab', async ({ page }) => {
  const { cardId } = await openCardTab(page);
  const freezeSwitch = page.getByRole('switch', { name: /^Freeze card/ });
  await freezeSwitch.click();
  await expect(getText(page, 'Card frozen')).toBeVisible();
  await captureScreen(page, 'toasts-tab');
  await failRequests(page, `/cards/${cardId}/unfreeze`);
  await freezeSwitch.click();
  await expect(getText(page, /^Something went wrong/)).toBeVisible();
  await captureScreen(page, 'toasts-tab-error');
});

test('toasts after and on a form', async ({ page }) => {
  const { cardId } = await openCardTab(page);
  await getButton(page, /^Card controls/).click();
  await getButton(page, /^Daily limit/).click();
  await saveDailyLimit(page, '250');
  await expect(getField(page, 'Limit in AUD')).toBeHidden();
  await captureScreen(page, 'toasts-after-form');
  await failRequests(page, `/cards/${cardId}/controls`);
  await getButton(page, /^Daily limit/).click();
  await getButton(page, 'Remove limit').click();
  await expect(page.getByRole('status')).toContainText('Something went wrong');
  await captureScreen(page, 'toasts-form-error');
});

test('a toast in a sheet', async ({ page }) => {
  await page.goto('/');
  // With no mail app, the address is copied.
  await page.evaluate(() => {
    window.open = () => {
      throw new Error('No handler.');
    };
  });
  await getButton(page, 'Sign in').click();
  await getButton(page, 'Forgot your password?').click();
  await getButton(page, "Can't get into your email?").click();
  await getButton(page, /^Email us/).click();
  await expect(getText(page, 'Copied')).toBeVisible();
  await captureScreen(page, 'toasts-sheet');
});
