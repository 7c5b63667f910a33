import type { QueryClient } from '@tanstack/react-query';
import { applyResourceVersions, isHomeSection } from '../../api';
import type { LiveEvent } from './liveConnection';

function waitForHome(queryClient: QueryClient): Promise<unknown> {
  const queries = queryClient
    .getQueryCache()
    .findAll({ predicate: isHomeSection, fetchStatus: 'fetching' });
  return Promise.allSettled(queries.map(({ promise }) => promise));
}

/** Invalidates the queries that `event` outdates. */
export async function applyLiveEvent(
  queryClient: QueryClient,
  event: LiveEvent
): Promise<void> {
  if (event.type === 'ready') {
    // A socket opens while Home is being fetched, and that response usually has these versions.
    await waitForHome(queryClient);
    applyResourceVersions(queryClient, event.resourceVersions);
    return;
  }
  const { resources } =
    event.type === 'notification' ? event.notification : event;
  applyResourceVersions(
    queryClient,
    Object.fromEntries(resources.map((resource) => [resource, event.version]))
  );
}
