import { test } from '@playwright/test';
import { getButton, openAppAsNewUser } from '../support/app';
import { captureScreen, captureWebPage } from '../support/screenshots';
import { SERVER_URL } from '../support/server';

test('the update screen', async ({ page }) => {
  await openAppAsNewUser(page);
  await page.route('**/api/v1/**', (route) =>
    route.fulfill({ status: 426, json: { code: 'app_update_required' } })
  );
  await page.reload();
  await getButton(page, 'Update Curlew').waitFor();
  await captureScreen(page, 'update-required');
});

test('the web pages of links', async ({ page }) => {
  await page.goto(`${SERVER_URL}/pay/61491570156?amount=18.40&currency=AUD`);
  await captureWebPage(page, 'link-page-payment');
  await page.goto(`${SERVER_URL}/groups/3f2b8c1e-7a4d-4e9b-b1c2-5d6e7f8a9b0c`);
  await captureWebPage(page, 'link-page-group');
});
