import { expect, test } from '@playwright/test';
import { getButton, getText, openApp } from '../support/app';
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

test('transactions', async ({ page, context }) => {
  const user = await createUser(TYPICAL_USER);
  await payWithCard(user, TOKYO_TRAIN);
  await payWithCard(user, BANGKOK_BAR_IN_AUD);
  await sendCardEvent(user, PARIS_HOTEL);
  await sendCardEvent(user, EXTREME_PURCHASE);
  await payWithCard(user);
  await openApp(page, user);
  await getButton(page, 'See all: Recent').click();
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
  await getButton(page, 'Clear').click();
  await captureScreen(page, 'transactions-offline');
});
