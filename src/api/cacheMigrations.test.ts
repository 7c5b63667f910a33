import { deserializeCache } from './cacheMigrations';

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
