import type { Query, QueryClient } from '@tanstack/react-query';
import { createBatcher } from './createBatcher';
import { queryKeys } from './queryKeys';
import { listQueryResources } from './resources';
import type { Resource } from './resources';

export type ResourceVersions = Partial<Record<Resource, string>>;

// Long enough to merge a burst of live events, or a write's response and its own live event.
const REFETCH_WINDOW_MS = 200;

const refetchInBatch = createBatcher(
  REFETCH_WINDOW_MS,
  (queryClient, queryLists: Query[][]) => {
    const queries = new Set(queryLists.flat());
    // A screen that opened during the window has already started its refetch.
    return queryClient.refetchQueries(
      { type: 'active', stale: true, predicate: (query) => queries.has(query) },
      { cancelRefetch: false }
    );
  }
);

/** Marks `queries` as stale at once, so that a cache with new versions never stores them as fresh. */
function invalidateQueries(
  queryClient: QueryClient,
  queries: Query[]
): Promise<void> {
  const predicate = (query: Query) => queries.includes(query);
  // The response to a request in flight can predate the change.
  queryClient.cancelQueries({ predicate });
  queryClient.invalidateQueries({ predicate, refetchType: 'none' });
  return refetchInBatch(queryClient, queries);
}

function findQueries(queryClient: QueryClient, resources: Resource[]): Query[] {
  return queryClient.getQueryCache().findAll({
    predicate: ({ queryKey }) =>
      listQueryResources(queryKey).some((name) => resources.includes(name)),
  });
}

/** Marks the queries of `resources` as stale, and refetches those in use. */
export function invalidateResources(
  queryClient: QueryClient,
  resources: Resource[]
): Promise<void> {
  return invalidateQueries(queryClient, findQueries(queryClient, resources));
}

/**
 * Stores the server's `versions`, and invalidates each resource whose version has changed.
 * It skips `currentQueryNames`, whose data arrived with `versions`.
 */
export function applyResourceVersions(
  queryClient: QueryClient,
  versions: ResourceVersions,
  currentQueryNames: unknown[] = []
): void {
  const storedVersions = queryClient.getQueryData<ResourceVersions>(
    queryKeys.resourceVersions
  );
  queryClient.setQueryData(queryKeys.resourceVersions, {
    ...storedVersions,
    ...versions,
  });
  const changedResources = (Object.keys(versions) as Resource[]).filter(
    (resource) => versions[resource] !== storedVersions?.[resource]
  );
  const outdatedQueries = findQueries(queryClient, changedResources).filter(
    ({ queryKey: [queryName] }) => !currentQueryNames.includes(queryName)
  );
  if (outdatedQueries.length > 0) {
    invalidateQueries(queryClient, outdatedQueries);
  }
}
