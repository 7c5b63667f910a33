import { expect, test } from '@playwright/test';
import { getField, getText, openApp, openAppAsNewUser } from './support/app';
import { restartOffline } from './support/offline';
import { choosePriceCurrency, openPriceCheck } from './support/priceCheck';
import { updateCardControls } from './support/purchases';
import { callApi, createUser, sendCardEvent } from './support/server';

/** Checks EUR 40 as a user whose wallets together do not cover it. */
async function checkUnaffordableDinner(page) {
  const user = await createUser({ balances: { EUR: '10', JPY: '1000' } });
  await updateCardControls(user, { usesOtherWallets: true });
  await openApp(page, user);
  await openPriceCheck(page);
  await getField(page, 'Local price').fill('40');
  const shortfallText = await getText(page, /^You're .* short$/).innerText();
  return { user, missingAUD: shortfallText.match(/[\d.]+/)[0] };
}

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

test('the server approves a purchase once the missing amount is loaded', async ({
  page,
}) => {
  const { user, missingAUD } = await checkUnaffordableDinner(page);

  await callApi(user, 'POST', '/loads', {
    amount: missingAUD,
    fundingCardId: user.fundingCardId,
  });

  expect(await sendCardEvent(user)).toMatchObject({ approved: true });
});

test("the server's decline reports the same missing amount", async ({
  page,
}) => {
  const { user, missingAUD } = await checkUnaffordableDinner(page);

  await sendCardEvent(user);

  const { results } = await callApi(user, 'GET', '/transactions');
  const decline = await callApi(user, 'GET', `/transactions/${results[0].id}`);
  expect(decline.purchase.declineShortfallAUD).toBe(missingAUD);
});
