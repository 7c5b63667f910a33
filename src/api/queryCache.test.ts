import { QueryClient, dehydrate } from '@tanstack/react-query';
import { serializeCache } from './queryCache';

function readStoredQueries(queryClient) {
  const client = {
    buster: '',
    timestamp: 0,
    clientState: dehydrate(queryClient),
  };
  return JSON.parse(serializeCache(client)).clientState.queries;
}

test('only the first page of a list is stored', () => {
  const queryClient = new QueryClient();
  queryClient.setQueryData(['transactions'], {
    pages: ['first', 'second'],
    pageParams: [undefined, 'cursor'],
  });

  expect(readStoredQueries(queryClient)[0].state.data.pages).toEqual(['first']);
});

test('many queries of one resource are capped without evicting another resource', () => {
  const queryClient = new QueryClient();
  queryClient.setQueryData(['wallets'], [], { updatedAt: 1 });
  for (let index = 0; index < 200; index += 1) {
    queryClient.setQueryData(['transaction', index], {});
  }

  const resources = readStoredQueries(queryClient).map(
    ({ queryKey }) => queryKey[0]
  );

  expect(resources).toEqual([...Array(25).fill('transaction'), 'wallets']);
});
