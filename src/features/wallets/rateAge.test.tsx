import { screen } from '@testing-library/react-native';
import { createApiState } from '../../../dev/in-memory-api/state';
import {
  advanceTime,
  openTab,
  pressButton,
  renderApp,
  stallRequest,
} from '../../../dev/testing';

const HOUR_MS = 60 * 60 * 1000;
const STALE_RATES = { ageSeconds: 3 * 3600, secondsUntilStale: 0 };
const CLOSING_RATES = { ageSeconds: 26 * 3600, isMarketClosed: true };
const STALE_LABEL = 'Rate from 3 hours ago';

function renderAppWithRates(overrides = {}, state = {}) {
  const rateFreshness = { ...createApiState().rateFreshness, ...overrides };
  const balances = { EUR: '60' };
  return renderApp({ state: { balances, rateFreshness, ...state } });
}

async function skipHours(hourCount) {
  jest.setSystemTime(Date.now() + hourCount * HOUR_MS);
  await advanceTime(250);
}

test('a fresh rate shows no age', async () => {
  await renderAppWithRates();

  expect(screen.queryByText(/rate from/i)).toBeNull();
});

test('the total balance shows the age of a stale rate', async () => {
  await renderAppWithRates(STALE_RATES);

  expect(screen.getByText(STALE_LABEL)).toBeVisible();
});

test('a total of only AUD shows no age', async () => {
  await renderAppWithRates(STALE_RATES, { balances: { AUD: '100' } });

  expect(screen.queryByText(/rate from/i)).toBeNull();
});

test('Wallets shows the age of a stale rate', async () => {
  await renderAppWithRates(STALE_RATES);

  await openTab('Wallets');

  expect(screen.getByText(STALE_LABEL)).toBeVisible();
});

test("a wallet's AUD value and its chart each show the age of a stale rate", async () => {
  await renderAppWithRates(STALE_RATES);
  await openTab('Wallets');

  await pressButton(/^EUR/);

  expect(screen.getAllByText(STALE_LABEL)).toHaveLength(2);
});

test('Swap says that the market is closed', async () => {
  await renderAppWithRates(CLOSING_RATES);

  await pressButton('Swap');

  expect(screen.getByText('Market closed · rate from a day ago')).toBeVisible();
});

test('an old response no longer says that the market is closed', async () => {
  await renderAppWithRates(CLOSING_RATES);

  await skipHours(24);

  expect(screen.getByText('Rate from 2 days ago')).toBeVisible();
});

test('a recent rate shows its age offline', async () => {
  const { restartOffline } = await renderAppWithRates({ ageSeconds: 120 });

  await restartOffline();

  expect(screen.getByText('Rate from 2 minutes ago')).toBeVisible();
});

test('a stored rate goes stale while its refetch gets no response', async () => {
  const { api, restartApp } = await renderAppWithRates();
  api.setNetwork(stallRequest);
  await restartApp();

  await skipHours(3);

  expect(screen.getByText(STALE_LABEL)).toBeVisible();
});

test("the age is right when the phone's clock is 2 hours wrong", async () => {
  await renderAppWithRates(STALE_RATES, { clockOffsetMs: 2 * HOUR_MS });

  await openTab('Wallets');
  await pressButton('Price check');

  expect(screen.getByText(STALE_LABEL)).toBeVisible();
});
