import { expect, test } from '@playwright/test';
import { getButton, getText } from '../support/app';
import {
  BANGKOK_BAR_IN_AUD,
  PARIS_HOTEL,
  TOKYO_TRAIN,
} from '../support/purchases';
import {
  EXTREME_PURCHASE,
  TYPICAL_USER,
  captureScreen,
  failRequests,
  stallRequests,
} from '../support/screenshots';
import { createUser, payWithCard, sendCardEvent } from '../support/server';
import { openHistory } from '../support/transactions';

test('transactions', async ({ page, context }) => {
  const user = await createUser(TYPICAL_USER);
  await payWithCard(user, TOKYO_TRAIN);
  await payWithCard(user, BANGKOK_BAR_IN_AUD);
  await sendCardEvent(user, PARIS_HOTEL);
  await sendCardEvent(user, EXTREME_PURCHASE);
  await payWithCard(user);
  await openHistory(page, user);
  await captureScreen(page, 'transactions-full');

  await getButton(page, 'Category').click();
  await captureScreen(page, 'transactions-filter-sheet');
  await getButton(page, 'Accommodation').click();
  await expect(getButton(page, /euros/)).toHaveCount(1);
  await captureScreen(page, 'transactions-filtered');

  const searchField = page.getByRole('searchbox');
  await searchField.fill('Reykjavik');
  await expect(getText(page, 'Nothing matches')).toBeVisible();
  await captureScreen(page, 'transactions-no-match');
  await stallRequests(page, '/transactions');
  await searchField.fill('Paris');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, 'transactions-loading');
  await failRequests(page, '/transactions');
  await searchField.fill('Tokyo');
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'transactions-error');
  await context.setOffline(true);
  await getButton(page, 'Clear filters').click();
  await captureScreen(page, 'transactions-offline');
});

test('transactions empty', async ({ page, context }) => {
  // No link opens an empty history, so an open one is refetched with an empty response.
  await openHistory(page, await createUser(TYPICAL_USER));
  await page.route('**/api/v1/transactions', (route) =>
    route.fulfill({ json: { results: [], nextCursor: null } })
  );
  await context.setOffline(true);
  await expect(getText(page, /^You're offline/)).toBeVisible();
  await context.setOffline(false);
  await expect(getText(page, 'No transactions yet')).toBeVisible();
  await captureScreen(page, 'transactions-empty');
});
