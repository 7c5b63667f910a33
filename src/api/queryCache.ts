import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';
import type { DehydratedState, InfiniteData } from '@tanstack/react-query';
import type {
  PersistQueryClientProviderProps,
  PersistedClient,
} from '@tanstack/react-query-persist-client';
import { logError } from '../services';
import type { ErrorReporter } from '../services';
import { CACHE_FORMAT_VERSION, deserializeCache } from './cacheMigrations';
import { keepFirstPage } from './pagination';
import { queryKeys } from './queryKeys';
import { listQueryResources } from './resources';
import type { Session } from './session';
import { QUERY_CACHE_KEY } from './sessionStorage';

type StoredQuery = DehydratedState['queries'][number];

/** The `meta` of a query whose data is stored on the phone for offline use. */
export const PERSISTED = { isPersisted: true };

/** How long a response is used with no refetch, unless a live event or a write outdates it. */
export const STALE_TIMES_MS = {
  short: 5 * 60 * 1000,
  hour: 60 * 60 * 1000,
  day: 24 * 60 * 60 * 1000,
};

const MAX_STORED_QUERIES_PER_NAME = 25;
const UNUSED_QUERY_LIFETIME_MS = 14 * 24 * 60 * 60 * 1000;

export function createQueryClient(errorReporter: ErrorReporter): QueryClient {
  const queryClient = new QueryClient({
    queryCache: new QueryCache({
      onError: (error) => logError(errorReporter, 'query', error),
    }),
    mutationCache: new MutationCache({
      onError: (error) => logError(errorReporter, 'mutation', error),
    }),
    defaultOptions: {
      // With networkMode 'always', a request made offline fails instead of waiting to be resumed.
      queries: {
        networkMode: 'always',
        refetchOnReconnect: true,
        retry: false,
        // A query that no live event reaches is stale at once.
        staleTime: ({ queryKey }) =>
          listQueryResources(queryKey).length > 0 ? STALE_TIMES_MS.short : 0,
        gcTime: UNUSED_QUERY_LIFETIME_MS,
      },
      // Mutation variables can contain a password or a card number, so they are not kept.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
  queryClient.setQueryDefaults(queryKeys.resourceVersions, { meta: PERSISTED });
  return queryClient;
}

function isInfiniteData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pageParams' in data;
}

/** Keeps the last good data of `query`, without its error and its pages after the first. */
function trimQuery(query: StoredQuery): StoredQuery {
  const { data } = query.state;
  return {
    ...query,
    state: {
      ...query.state,
      data: isInfiniteData(data) ? keepFirstPage(data) : data,
      status: 'success',
      error: null,
      fetchFailureReason: null,
    },
  };
}

/** Serializes the cache at a size that does not grow with the user's history. */
export function serializeCache(client: PersistedClient): string {
  const countsByName = new Map<unknown, number>();
  const queries = [...client.clientState.queries]
    .sort(
      (first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt
    )
    .filter(({ queryKey: [name] }) => {
      const count = (countsByName.get(name) ?? 0) + 1;
      countsByName.set(name, count);
      return count <= MAX_STORED_QUERIES_PER_NAME;
    })
    .map(trimQuery);
  return JSON.stringify({ ...client, clientState: { queries, mutations: [] } });
}

export function createPersistOptions(
  errorReporter: ErrorReporter,
  storage?: Session['storage']
): PersistQueryClientProviderProps['persistOptions'] {
  return {
    persister: createAsyncStoragePersister({
      storage,
      key: QUERY_CACHE_KEY,
      serialize: serializeCache,
      // Called when a write fails. Returning undefined skips the retry.
      retry({ error }) {
        logError(errorReporter, 'persistQueries', error);
        return undefined;
      },
      deserialize: deserializeCache,
    }),
    buster: CACHE_FORMAT_VERSION,
    maxAge: Infinity,
    dehydrateOptions: {
      shouldDehydrateQuery: (query) =>
        query.meta?.isPersisted === true && query.state.data !== undefined,
    },
  };
}
