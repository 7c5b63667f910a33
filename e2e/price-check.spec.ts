import { expect, test } from '@playwright/test';
import { getField, getText, openApp, openAppAsNewUser } from './support/app';
import { choosePriceCurrency, openPriceCheck } from './support/priceCheck';
import { callApi, createUser, sendCardEvent } from './support/server';

async function waitUntilStored(page, resources) {
  await page.waitForFunction((names) => {
    const storedText = Object.values(localStorage).join();
    return names.every((name) => storedText.includes(`["${name}"]`));
  }, resources);
}

test('the first price check works offline, after a restart', async ({
  page,
}) => {
  const user = await openAppAsNewUser(page, { balances: { AUD: '100' } });
  const rates = await callApi(user, 'GET', '/rates');
  const pesoRate = rates.find(({ currency }) => currency === 'MXN');
  await waitUntilStored(page, ['rates', 'wallets', 'cashbackSummary']);
  // An offline browser could not reload the preview's own files.
  await page.route('**/api/v1/**', (route) => route.abort());
  await page.reload();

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
  const user = await createUser({ balances: { EUR: '10', JPY: '1000' } });
  await callApi(user, 'PATCH', `/cards/${user.cardId}/controls`, {
    usesOtherWallets: true,
  });
  await openApp(page, user);
  await openPriceCheck(page);
  await getField(page, 'Local price').fill('40');
  const [amount] = (await getText(page, /^You're .* short$/).innerText()).match(
    /[\d.]+/
  );

  await callApi(user, 'POST', '/loads', {
    amount,
    fundingCardId: user.fundingCardId,
  });

  expect(await sendCardEvent(user)).toMatchObject({ approved: true });
});
