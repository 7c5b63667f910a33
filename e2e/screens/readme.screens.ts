// The README's screenshots. To update docs/screenshots, compress these with pngquant and copy them.
import { expect, test } from '@playwright/test';
import { getButton, getField, getText, openTab } from '../support/app';
import {
  openAppAsSeededStudent,
  openAppAsSeededMainUser,
} from '../support/seededUsers';

const OUTPUT_DIRECTORY = '.local/screenshots/readme';

// The seeded main user is in France.
test.use({ deviceScaleFactor: 2, timezoneId: 'Europe/Paris' });

function saveScreenshot(page, name) {
  return page.screenshot({ path: `${OUTPUT_DIRECTORY}/${name}.png` });
}

test('README screenshot of Welcome', async ({ page }) => {
  await page.goto('/');
  await expect(getButton(page, 'Create account')).toBeVisible();
  await saveScreenshot(page, 'welcome');
});

test('README screenshots of the main user', async ({ page }) => {
  await openAppAsSeededMainUser(page);
  await expect(getButton(page, /^France/)).toBeVisible();
  await page.waitForLoadState('networkidle');
  await saveScreenshot(page, 'home');

  await getButton(page, 'Swap').click();
  await getField(page, 'You swap').fill('500');
  await getField(page, 'You swap').blur();
  await expect(getText(page, /^2[0-6] s$/)).toBeVisible();
  await saveScreenshot(page, 'swap');
  await getButton(page, 'Close').click();

  await getButton(page, /^France/).click();
  await expect(
    page.getByRole('img', { name: /^You spent/ }).locator('svg')
  ).toBeVisible();
  await saveScreenshot(page, 'trip');
  await getButton(page, 'Back').click();

  await openTab(page, 'Card');
  await expect(getButton(page, 'See all: Card transactions')).toBeVisible();
  await saveScreenshot(page, 'card');
});

test('README screenshot of Offers', async ({ page }) => {
  await openAppAsSeededStudent(page);
  await openTab(page, 'Offers');
  await expect(getText(page, '15% off flights')).toBeVisible();
  await page.waitForFunction(() => {
    const images = [...document.images];
    return images.length > 0 && images.every((image) => image.complete);
  });
  await saveScreenshot(page, 'offers');
});
