import { expect, test } from '@playwright/test';
import { getButton } from './support/app';
import { PARIS_HOTEL } from './support/purchases';
import { createUser, payWithCard, sendCardEvent } from './support/server';
import { openHistory } from './support/transactions';

const PAGE_SIZE = 30;

test.describe('with a dinner and a hotel stay', () => {
  test.beforeEach(async ({ page }) => {
    const user = await createUser({ balances: { EUR: '310' } });
    await payWithCard(user);
    await payWithCard(user, PARIS_HOTEL);
    await openHistory(page, user);
  });

  test('search finds a merchant without its accents', async ({ page }) => {
    await page.getByRole('searchbox').fill('hotel');

    await expect(getButton(page, /euros/)).toHaveText([/^Hôtel du Canal/]);
  });

  test('a category filter keeps only that category', async ({ page }) => {
    await getButton(page, 'Category').click();
    await getButton(page, 'Food').click();

    await expect(getButton(page, /euros/)).toHaveText([/^Chez Margot/]);
  });

  test('a search with no match can be cleared', async ({ page }) => {
    await page.getByRole('searchbox').fill('Reykjavik');

    await getButton(page, 'Show everything').click();

    await expect(getButton(page, /euros/)).toHaveCount(3);
  });
});

test('scrolling loads the next page', async ({ page }) => {
  const user = await createUser({ balances: { EUR: '2000' } });
  for (let index = 0; index < PAGE_SIZE; index += 1) {
    await sendCardEvent(user);
  }
  await openHistory(page, user);
  await getButton(page, /^Chez Margot/)
    .first()
    .hover();

  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(getButton(page, /^Load/)).toBeVisible({ timeout: 1000 });
  }).toPass();
});
