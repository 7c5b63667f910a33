import { screen } from '@testing-library/react-native';
import { buildTransaction } from '../../../dev/in-memory-api/routes/transactions';
import {
  advanceTime,
  buildPage,
  createInMemoryApi,
  defineRoute,
  pressButton,
  renderApp,
  stallRequest,
} from '../../../dev/testing';

const TOTAL_TEXT = '$100.00 AUD';

const serveCaptivePortal = () =>
  new Response('<h1>Hotel Wi-Fi</h1>', {
    headers: { 'Content-Type': 'text/html' },
  });

async function renderWithWalletsTimedOut() {
  const api = createInMemoryApi();
  api.setNetwork(({ query }, deliverRequest) =>
    query.getAll('sections').includes('wallets')
      ? stallRequest()
      : deliverRequest()
  );
  const app = await renderApp({ api });
  await advanceTime(15_000);
  return app;
}

async function restartBehindCaptivePortal() {
  const app = await renderApp();
  app.api.setNetwork(serveCaptivePortal);
  await app.restartApp();
  return app;
}

async function listTopCurrencies(balances) {
  await renderApp({ state: { balances } });
  return screen.getAllByText(/^[A-Z]{3}$/).map(({ props }) => props.children);
}

test('a cold start shows Home from the cache before any request returns', async () => {
  const { api, restartApp } = await renderApp();
  api.setNetwork(stallRequest);

  await restartApp();

  expect(screen.getByText(TOTAL_TEXT)).toBeVisible();
});

test('a captive portal counts as offline', async () => {
  await restartBehindCaptivePortal();

  expect(screen.getByText(/You're offline\. Last updated/)).toBeVisible();
});

test('a captive portal leaves the stored cache intact', async () => {
  const { restartApp } = await restartBehindCaptivePortal();

  await restartApp();

  expect(screen.getByText(TOTAL_TEXT)).toBeVisible();
});

test('the login still works after a captive portal', async () => {
  const { api, restartApp } = await restartBehindCaptivePortal();
  api.state.balances.AUD = '250';

  api.setNetwork();
  await restartApp();

  expect(screen.getByText('$250.00 AUD')).toBeVisible();
});

test('a read that times out shows an error instead of a zero balance', async () => {
  await renderWithWalletsTimedOut();

  expect(screen.getByText(/^That took too long/)).toBeVisible();
  expect(screen.queryByText(/^\$0/)).toBeNull();
});

test('Retry after a timeout loads the balance', async () => {
  const { api } = await renderWithWalletsTimedOut();
  api.setNetwork();

  await pressButton('Retry');

  expect(screen.getByText(TOTAL_TEXT)).toBeVisible();
});

test('Home lists five transactions at most', async () => {
  const api = createInMemoryApi();
  const results = Array.from({ length: 6 }, (_, index) =>
    buildTransaction({ id: `transaction-${index}` })
  );
  api.addRoutes(defineRoute('get', '/transactions', () => buildPage(results)));

  await renderApp({ api });

  expect(screen.getAllByText('Chez Margot')).toHaveLength(5);
});

test('the top wallets rank by AUD value', async () => {
  const balances = { AUD: '20', JPY: '1000', EUR: '300' };

  expect(await listTopCurrencies(balances)).toEqual(['EUR', 'AUD', 'JPY']);
});

test('an overdrawn wallet ranks above an empty one', async () => {
  const balances = { AUD: '-20', JPY: '1000', EUR: '300' };

  expect(await listTopCurrencies(balances)).toEqual(['EUR', 'JPY', 'AUD']);
});
