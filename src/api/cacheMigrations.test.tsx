import { screen } from '@testing-library/react-native';
import { buildTransaction } from '../../dev/in-memory-api/routes/transactions';
import { createMemoryStore } from '../../dev/stand-ins/memoryStore';
import {
  buildPage,
  createInMemoryApi,
  defineRoute,
  dropRequest,
  openTab,
  pressButton,
  renderApp,
  typeText,
} from '../../dev/testing';
import storedCache from '../../dev/testing/queryCacheFormat1.json';
import { deserializeCache } from './cacheMigrations';

async function renderWithStoredCache(api) {
  const cacheStore = createMemoryStore();
  await cacheStore.setItem('session/queries', JSON.stringify(storedCache));
  await renderApp({ api, services: { cacheStore } });
}

test('online, Home replaces the rows of a cache in format 1', async () => {
  const api = createInMemoryApi();
  const results = [buildTransaction({ merchantName: 'Musée Rodin' })];
  api.addRoutes(defineRoute('get', '/transactions', () => buildPage(results)));

  await renderWithStoredCache(api);

  expect(screen.getByText('Musée Rodin')).toBeVisible();
});

test('the holds that format 1 stored for each wallet become one query', () => {
  const holds = [{ walletId: 'wallet-EUR' }, { walletId: 'wallet-JPY' }];
  const queries = holds.map((hold) => ({
    queryKey: ['holds', hold.walletId],
    state: { data: [hold], dataUpdatedAt: 1 },
  }));

  const { clientState } = deserializeCache(
    JSON.stringify({ buster: '1', clientState: { queries } })
  );

  expect(clientState.queries).toMatchObject([
    { queryKey: ['holds'], state: { data: holds } },
  ]);
});

describe('offline, a cache in format 1', () => {
  beforeEach(async () => {
    const api = createInMemoryApi();
    api.setNetwork(dropRequest);
    await renderWithStoredCache(api);
  });

  test('keeps the balance', () => {
    expect(screen.getByText('$100.00 AUD')).toBeVisible();
  });

  test('opens a purchase that has no timeline', async () => {
    await pressButton(/Chez Margot/);

    expect(screen.getByText('€40.00 is on hold')).toBeVisible();
  });

  test('shows the age of a rate that has no freshness', async () => {
    jest.setSystemTime(Date.parse('2027-01-08T12:30:00Z'));
    await openTab('Wallets');

    await pressButton('Price check');

    expect(screen.getByText('Rate from 3 hours ago')).toBeVisible();
  });

  test('checks a price against a daily limit that has no remainder', async () => {
    await openTab('Wallets');
    await pressButton('Price check');

    await typeText('Local price', '42');

    expect(screen.getByText('Virtual card · $50 a day')).toBeVisible();
  });
});

test.each([
  ['holds', (item) => [item]],
  ['caseDisputes', (item) => [item]],
  ['dispute', (item) => item],
  ['transaction', (item) => item],
  ['recentTransactions', (item) => ({ results: [item] })],
  ['transactions', (item) => ({ pages: [{ results: [item] }] })],
  ['cashbackEntries', (item) => ({ pages: [{ results: [item] }] })],
])('in format 3, %s names a merchant by its raw text', (name, buildData) => {
  const data = buildData({ merchantName: 'SQ *SALTIE' });
  const queries = [{ queryKey: [name], state: { data } }];

  const { clientState } = deserializeCache(
    JSON.stringify({ buster: '3', clientState: { queries } })
  );

  expect(clientState.queries[0]?.state.data).toMatchObject(
    buildData({ merchantDisplayName: 'SQ *SALTIE' })
  );
});

test('in format 4, a notification has no kind', () => {
  const data = { pages: [{ results: [{ title: 'Card ready' }] }] };
  const queries = [{ queryKey: ['notifications'], state: { data } }];

  const { clientState } = deserializeCache(
    JSON.stringify({ buster: '4', clientState: { queries } })
  );

  expect(clientState.queries[0]?.state.data).toMatchObject({
    pages: [{ results: [{ title: 'Card ready', kind: null }] }],
  });
});
