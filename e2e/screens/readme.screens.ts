// The README's pictures. To update docs/screenshots, compress these with pngquant and copy them.
import { expect, test } from '@playwright/test';
import { getButton, getField, getText, openTab } from '../support/app';
import {
  openAppAsSeededStudent,
  openAppAsSeededTraveller,
} from '../support/seededUsers';

const OUTPUT_DIRECTORY = '.local/screenshots/readme';

// The seeded traveller is in France.
test.use({ deviceScaleFactor: 2, timezoneId: 'Europe/Paris' });

function savePicture(page, name) {
  return page.screenshot({ path: `${OUTPUT_DIRECTORY}/${name}.png` });
}

test('README picture of Welcome', async ({ page }) => {
  await page.goto('/');
  await expect(getButton(page, 'Create account')).toBeVisible();
  await savePicture(page, 'welcome');
});

test('README pictures of the traveller', async ({ page }) => {
  await openAppAsSeededTraveller(page);
  await expect(getButton(page, /^France/)).toBeVisible();
  await page.waitForLoadState('networkidle');
  await savePicture(page, 'home');

  await getButton(page, 'Swap').click();
  await getField(page, 'You swap').fill('500');
  await getField(page, 'You swap').blur();
  await expect(getText(page, /^2[0-6] s$/)).toBeVisible();
  await savePicture(page, 'swap');
  await getButton(page, 'Close').click();

  await getButton(page, /^France/).click();
  await expect(
    page.getByRole('img', { name: /^You spent/ }).locator('svg')
  ).toBeVisible();
  await savePicture(page, 'trip');
  await getButton(page, 'Back').click();

  await openTab(page, 'Card');
  await expect(getButton(page, 'See all: Card transactions')).toBeVisible();
  await savePicture(page, 'card');
});

test('README picture of Offers', async ({ page }) => {
  await openAppAsSeededStudent(page);
  await openTab(page, 'Offers');
  await expect(getText(page, '15% off flights')).toBeVisible();
  await page.waitForFunction(() => {
    const images = [...document.images];
    return images.length > 0 && images.every((image) => image.complete);
  });
  await savePicture(page, 'offers');
});
