import { expect, test } from '@playwright/test';
import { getButton, getField, openAppAsNewUser } from './support/app';
import { SERVER_URL, createUser } from './support/server';

test("a copied payment link opens Send in another user's app", async ({
  page,
  browser,
}) => {
  const recipientPage = await browser.newPage({
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await openAppAsNewUser(recipientPage, { legalName: 'Priya Sharma' });
  await getButton(recipientPage, 'Scan to pay').click();
  await getButton(recipientPage, 'My code').click();
  await getField(recipientPage, 'Amount (optional)').fill('18.40');
  await getButton(recipientPage, /^Copy/).click();
  const link = await recipientPage.evaluate('navigator.clipboard.readText()');
  await recipientPage.close();
  await openAppAsNewUser(page, { balances: { AUD: '100' } });

  await page.goto(link);

  await expect(getField(page, 'You send')).toHaveValue('18.40');
});

test('without the app, a payment link shows a page that names nobody', async ({
  page,
}) => {
  const { mobile } = await createUser({ legalName: 'Priya Sharma' });

  await page.goto(`${SERVER_URL}/pay/${mobile.slice(1)}`);

  await expect(page.getByRole('link', { name: 'Get Curlew' })).toBeVisible();
  await expect(page.locator('body')).not.toContainText('Priya');
});
