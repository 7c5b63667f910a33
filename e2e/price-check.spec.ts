import { expect, test } from '@playwright/test';
import { getField, getText, openAppAsNewUser } from './support/app';
import { restartOffline } from './support/offline';
import { choosePriceCurrency, openPriceCheck } from './support/priceCheck';
import { callApi } from './support/server';

test('the first price check works offline, after a restart', async ({
  page,
}) => {
  const user = await openAppAsNewUser(page, { balances: { AUD: '100' } });
  const rates = await callApi(user, 'GET', '/rates');
  const pesoRate = rates.find(({ currency }) => currency === 'MXN');
  await restartOffline(page, ['rates', 'wallets', 'cashbackSummary']);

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
