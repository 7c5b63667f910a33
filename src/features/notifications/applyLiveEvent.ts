import type { QueryClient } from '@tanstack/react-query';
import { applyResourceVersions, isHomeSection } from '../../api';
import type { Resource } from '../../api';
import type { LiveEvent } from './liveConnection';
import type { Notification } from './types';

function waitForHome(queryClient: QueryClient): Promise<unknown> {
  const queries = queryClient
    .getQueryCache()
    .findAll({ predicate: isHomeSection, fetchStatus: 'fetching' });
  return Promise.allSettled(queries.map(({ promise }) => promise));
}

function applyVersion(
  queryClient: QueryClient,
  resources: Resource[],
  version: string
): void {
  applyResourceVersions(
    queryClient,
    Object.fromEntries(resources.map((resource) => [resource, version]))
  );
}

/** Its `id` is the new version, so a notification's live event and push cause one refetch. */
export function applyNotification(
  queryClient: QueryClient,
  { id, resources }: Notification
): void {
  applyVersion(queryClient, resources, id);
}

/** Invalidates the queries that `event` outdates. */
export async function applyLiveEvent(
  queryClient: QueryClient,
  event: LiveEvent
): Promise<void> {
  switch (event.type) {
    case 'ready':
      // A socket opens while Home is being fetched, and that response usually has these versions.
      await waitForHome(queryClient);
      return applyResourceVersions(queryClient, event.resourceVersions);
    case 'account_changed':
      return applyVersion(queryClient, event.resources, event.version);
    case 'notification':
      return applyNotification(queryClient, event.notification);
  }
}
