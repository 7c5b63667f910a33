import { expect, test } from '@playwright/test';
import { getButton, getText } from './support/app';
import { pickDate } from './support/datePicker';
import { getDateAfter } from './support/dates';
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

  test('search finds a purchase by its AUD value', async ({ page }) => {
    await page.getByRole('searchbox').fill('$247.50');

    await expect(getButton(page, /euros/)).toHaveText([/^Hôtel du Canal/]);
  });

  test("the day's total follows the search", async ({ page }) => {
    await expect(getText(page, '$313.50 spent')).toBeVisible();

    await page.getByRole('searchbox').fill('food');

    await expect(getText(page, '$66.00 spent')).toBeVisible();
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

test('a row has a tidy name, and its detail the raw text', async ({ page }) => {
  const user = await createUser({ balances: { EUR: '50' } });
  await payWithCard(user, { merchant: { name: 'SQ *SALTIE', mcc: '5812' } });
  await openHistory(page, user);

  await getButton(page, /^Saltie/).click();

  await expect(getText(page, 'SQ *SALTIE')).toBeVisible();
});

test('a date range keeps the rows of its days', async ({ page }) => {
  const user = await createUser({ balances: { EUR: '310' } });
  await payWithCard(user, { occurredAt: `${getDateAfter(-5)}T03:00:00Z` });
  await payWithCard(user, PARIS_HOTEL);
  await openHistory(page, user);

  await getButton(page, 'Date').click();
  await pickDate(page, 'From', getDateAfter(-7));
  await pickDate(page, 'To:', getDateAfter(-3));
  await getButton(page, 'Use these dates').click();

  await expect(getButton(page, /euros/)).toHaveText([/^Chez Margot/]);
});

test.describe('with more than a page of purchases on one day', () => {
  test.beforeEach(async ({ page }) => {
    const user = await createUser({ balances: { EUR: '2000' } });
    for (let index = 0; index <= PAGE_SIZE; index += 1) {
      await sendCardEvent(user);
    }
    await openHistory(page, user);
  });

  async function scrollToOldestRow(page) {
    await getButton(page, /^Chez Margot/)
      .first()
      .hover();
    await expect(async () => {
      await page.mouse.wheel(0, 2000);
      await expect(getButton(page, /^Load/)).toBeVisible({ timeout: 1000 });
    }).toPass();
  }

  test("the day's total includes the next page", async ({ page }) => {
    await expect(getText(page, '$2,046.00 spent')).toBeVisible();
  });

  test('a search from the last page starts at the top', async ({ page }) => {
    await scrollToOldestRow(page);

    await page.getByRole('searchbox').fill('margot');

    await expect(getText(page, 'Today')).toBeInViewport();
  });
});
