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
import type { Session } from './session';

type StoredQuery = DehydratedState['queries'][number];

/** The `meta` of a query whose data is stored on the phone for offline use. */
export const PERSISTED = { isPersisted: true };

const MAX_STORED_QUERIES_PER_RESOURCE = 25;
const UNUSED_QUERY_LIFETIME_MS = 14 * 24 * 60 * 60 * 1000;

export function createQueryClient(errorReporter: ErrorReporter): QueryClient {
  return new QueryClient({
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
        gcTime: UNUSED_QUERY_LIFETIME_MS,
      },
      // Mutation variables can contain a password or a card number, so they are not kept.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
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
  const countsByResource = new Map<unknown, number>();
  const queries = [...client.clientState.queries]
    .sort(
      (first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt
    )
    .filter(({ queryKey: [resource] }) => {
      const count = (countsByResource.get(resource) ?? 0) + 1;
      countsByResource.set(resource, count);
      return count <= MAX_STORED_QUERIES_PER_RESOURCE;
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
      key: 'queries',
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
