import { expect, test } from '@playwright/test';
import {
  getButton,
  getField,
  getText,
  openApp,
  openAppAsNewUser,
} from './support/app';
import { saveDailyLimit } from './support/cards';
import { restartOffline } from './support/offline';
import { choosePriceCurrency, openPriceCheck } from './support/priceCheck';
import { updateCardControls } from './support/purchases';
import { callApi, createUser, payWithCard } from './support/server';

test('the first price check works offline, after a restart', async ({
  page,
}) => {
  const user = await openAppAsNewUser(page, { balances: { AUD: '100' } });
  const rates = await callApi(user, 'GET', '/rates');
  const pesoRate = rates.find(({ currency }) => currency === 'MXN');
  await restartOffline(page, ['rates', 'wallets', 'cards', 'cashbackSummary']);

  await openPriceCheck(page);
  await choosePriceCurrency(page, 'mexico', 'MXN');
  await getField(page, 'Local price').fill(
    (pesoRate.unitsPerAUD * 20).toFixed(2)
  );

  await expect(getText(page, /^You're offline/)).toBeVisible();
  await expect(getText(page, '$20.00 AUD')).toBeVisible();
  await expect(getText(page, 'Your AUD wallet pays')).toBeVisible();
  await expect(getText(page, '$0.40 cash back')).toBeVisible();
});

test('a price above what is left of the daily limit warns until the limit is raised', async ({
  page,
}) => {
  const user = await createUser({ balances: { EUR: '200' } });
  await updateCardControls(user, { dailyLimitAUD: '100' });
  await payWithCard(user);
  await openApp(page, user);
  await openPriceCheck(page);
  await getField(page, 'Local price').fill('40');
  await expect(getText(page, 'Virtual card · $34.00 left today')).toBeVisible();

  await getButton(page, 'Change').click();
  await saveDailyLimit(page, '250');

  await expect(getText(page, 'Your EUR wallet pays')).toBeVisible();
  await expect(getText(page, '$184.00 left today')).toBeVisible();
});
