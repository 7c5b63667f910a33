import { test } from '@playwright/test';
import {
  getButton,
  getField,
  getText,
  openAppAsNewUser,
  openTab,
} from '../support/app';
import { activateCard, openCardTab, orderPhysicalCard } from '../support/cards';
import { DAY_MS } from '../support/dates';
import { choosePriceCurrency, openPriceCheck } from '../support/priceCheck';
import {
  SYDNEY_DINNER,
  createEventSender,
  updateCardControls,
} from '../support/purchases';
import {
  TYPICAL_USER,
  captureScreen,
  failRequests,
  replaceHomeSection,
  stallRequests,
} from '../support/screenshots';
import { callApi, payWithCard } from '../support/server';

test('price check', async ({ page, context }) => {
  const user = await openAppAsNewUser(page, TYPICAL_USER);
  const priceField = getField(page, 'Local price');
  await openPriceCheck(page);
  await getText(page, 'At a glance').waitFor();
  await captureScreen(page, 'price-check-empty');
  await priceField.fill('4800');
  await captureScreen(page, 'price-check-covered');
  await priceField.fill('240000');
  await captureScreen(page, 'price-check-short');
  await updateCardControls(user, { usesOtherWallets: true });
  await getText(page, /^After we swap/).waitFor();
  await captureScreen(page, 'price-check-other-wallets');

  await getButton(page, /^Local price currency/).click();
  await captureScreen(page, 'price-check-currencies');
  await page.getByRole('searchbox').fill('Atlantis');
  await captureScreen(page, 'price-check-currencies-no-match');
  await getButton(page, 'Close').click();

  await context.setOffline(true);
  await page.clock.setFixedTime(Date.now() + 3 * DAY_MS);
  await choosePriceCurrency(page, 'Indonesia', 'IDR');
  await priceField.fill('125,000,000');
  await captureScreen(page, 'price-check-offline-long');
});

test('price check warnings', async ({ page }) => {
  const user = await openCardTab(page, { balances: { EUR: '310' } });
  async function captureWarning(text, stateName) {
    await getText(page, text).waitFor();
    await captureScreen(page, `price-check-${stateName}`, getText(page, text));
  }
  await updateCardControls(user, { dailyLimitAUD: '200' });
  await payWithCard(user);
  await openPriceCheck(page);
  await getField(page, 'Local price').fill('40');
  await captureWarning('$134.00 left today', 'within-limit');
  await getField(page, 'Local price').fill('120');
  await captureWarning('Over your daily limit', 'over-limit');
  await updateCardControls(user, { isInStoreEnabled: false });
  await captureWarning('In store is off', 'in-store-off');
  await callApi(user, 'POST', `/cards/${user.cardId}/freeze`);
  await captureWarning('Virtual card is frozen', 'frozen');

  await getButton(page, 'Back').click();
  await openTab(page, 'Card');
  await activateCard(page, await orderPhysicalCard(page, user));
  await openPriceCheck(page);
  await getField(page, 'Local price').fill('120');
  await captureWarning('Your EUR wallet pays', 'two-cards');
  await createEventSender(user, SYDNEY_DINNER)('capture', '300.00');
  await captureWarning(/below zero$/, 'debt');
});

test('price check with no card', async ({ page }) => {
  await replaceHomeSection(page, 'cards', []);
  await openAppAsNewUser(page, TYPICAL_USER);
  await openPriceCheck(page);
  await getField(page, 'Local price').fill('4800');
  await captureScreen(
    page,
    'price-check-no-card',
    getText(page, 'No active card')
  );
});

test('price check with no stored rates', async ({ page }) => {
  await stallRequests(page, '/rates');
  await openAppAsNewUser(page);
  await openPriceCheck(page);
  await captureScreen(page, 'price-check-loading');
  await failRequests(page, '/rates');
  await page.reload();
  await openPriceCheck(page);
  await getButton(page, 'Retry').waitFor();
  await captureScreen(page, 'price-check-error');
});
