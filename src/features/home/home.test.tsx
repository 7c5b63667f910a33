import { screen } from '@testing-library/react-native';
import { buildTransaction } from '../../../dev/in-memory-api/routes/transactions';
import {
  advanceTime,
  createInMemoryApi,
  defineRoute,
  pressButton,
  renderApp,
} from '../../../dev/testing';

const TOTAL_TEXT = '$100.00 AUD';

const stallRequest = () => new Promise<Response>(() => {});
const serveCaptivePortal = () =>
  new Response('<h1>Hotel Wi-Fi</h1>', {
    headers: { 'Content-Type': 'text/html' },
  });

async function renderWithWalletsTimedOut() {
  const api = createInMemoryApi();
  api.setNetwork(({ path }, deliverRequest) =>
    path.startsWith('/wallets') ? stallRequest() : deliverRequest()
  );
  const app = await renderApp({ api });
  await advanceTime(15_000);
  return app;
}

test('a cold start shows Home from the cache before any request returns', async () => {
  const { api, restartApp } = await renderApp();
  api.setNetwork(stallRequest);

  await restartApp();

  expect(screen.getByText(TOTAL_TEXT)).toBeVisible();
});

test('a captive portal counts as offline and keeps the cache', async () => {
  const { api, restartApp } = await renderApp();
  api.setNetwork(serveCaptivePortal);
  await restartApp();

  await restartApp();

  expect(screen.getByText(/You're offline\. Last updated/)).toBeVisible();
  expect(screen.getByText(TOTAL_TEXT)).toBeVisible();
});

test('the login still works after a captive portal', async () => {
  const { api, restartApp } = await renderApp();
  api.setNetwork(serveCaptivePortal);
  await restartApp();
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
  api.addRoutes(
    defineRoute('get', '/transactions', () => ({ results, nextCursor: null }))
  );

  await renderApp({ api });

  expect(screen.getAllByText('Chez Margot')).toHaveLength(5);
});

test('the top wallets rank by AUD value, with an overdrawn wallet above an empty one', async () => {
  const api = createInMemoryApi();
  api.state.balances = { AUD: '-20', JPY: '1000', EUR: '300' };

  await renderApp({ api });

  const currencies = screen
    .getAllByText(/^[A-Z]{3}$/)
    .map(({ props }) => props.children);
  expect(currencies).toEqual(['EUR', 'JPY', 'AUD']);
});
