import { QueryClient, QueryObserver } from '@tanstack/react-query';
import { applyResourceVersions, invalidateResources } from './invalidation';
import { queryKeys } from './queryKeys';

const RESPONSE_DELAY_MS = 1_000;
const queryKey = queryKeys.payees;

let queryClient: QueryClient;

/** Mounts the query. Its data is the number of the request that fetched it. */
function observeQuery() {
  let requestCount = 0;
  const queryFn = () =>
    new Promise((resolve) => {
      requestCount += 1;
      setTimeout(resolve, RESPONSE_DELAY_MS, requestCount);
    });
  const options = { queryKey, queryFn, staleTime: Infinity };
  new QueryObserver(queryClient, options).subscribe(() => {});
}

beforeEach(() => {
  jest.useFakeTimers();
  queryClient = new QueryClient();
});

test('a query is stale as soon as its new version is stored', () => {
  queryClient.setQueryData(queryKey, 0);

  applyResourceVersions(queryClient, { payees: 'changed' });

  expect(queryClient.getQueryState(queryKey)?.isInvalidated).toBe(true);
});

test('a first fetch that started before a change is repeated', async () => {
  observeQuery();

  invalidateResources(queryClient, ['payees']);
  await jest.advanceTimersByTimeAsync(2 * RESPONSE_DELAY_MS);

  expect(queryClient.getQueryData(queryKey)).toBe(2);
});

test('a fetch that started after a change is not repeated', async () => {
  queryClient.setQueryData(queryKey, 0);
  invalidateResources(queryClient, ['payees']);

  observeQuery();
  await jest.advanceTimersByTimeAsync(2 * RESPONSE_DELAY_MS);

  expect(queryClient.getQueryData(queryKey)).toBe(1);
});
