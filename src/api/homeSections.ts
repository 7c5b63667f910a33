// Each section of `GET /home` is a query of the same name.
import type { Query, QueryClient } from '@tanstack/react-query';
import { unwrapResponse } from './client';
import type { ApiClient } from './client';
import { createBatcher } from './createBatcher';
import { applyResourceVersions } from './invalidation';
import { PERSISTED } from './queryCache';
import { queryKeys } from './queryKeys';
import type { Schemas } from './types';

type HomeSections = Required<Omit<Schemas['Home'], 'resourceVersions'>>;
export type SectionName = keyof HomeSections;

interface SectionRequest {
  api: ApiClient;
  name: SectionName;
}

// Long enough to merge the fetches that one render or one invalidation starts.
const REQUEST_WINDOW_MS = 10;
const BALANCE_SECTION_NAMES = [
  'wallets',
  'totalBalance',
  'recentTransactions',
] as const;

/** The options of a section's query. Its response also tells which other queries are outdated. */
export const HOME_SECTION = {
  meta: { ...PERSISTED, isHomeSection: true },
  refetchOnReconnect: 'always',
  refetchOnWindowFocus: 'always',
} as const;

export function isHomeSection(query: Query): boolean {
  return query.meta?.isHomeSection === true;
}

const fetchInBatch = createBatcher<SectionRequest, HomeSections>(
  REQUEST_WINDOW_MS,
  async (queryClient, requests) => {
    const [{ api }] = requests;
    const sections = requests.map(({ name }) => name);
    const { resourceVersions, ...home } = await unwrapResponse(
      api.GET('/home', { params: { query: { sections } } })
    );
    applyResourceVersions(queryClient, resourceVersions, sections);
    return home as HomeSections;
  }
);

/** Sections that are fetched at the same time share one request. */
export async function fetchHomeSection<Name extends SectionName>(
  api: ApiClient,
  queryClient: QueryClient,
  name: Name
): Promise<HomeSections[Name]> {
  return (await fetchInBatch(queryClient, { api, name }))[name];
}

/** Writes the sections that came with a money action's receipt to their queries. */
export function storeBalances(
  queryClient: QueryClient,
  home: Schemas['Home']
): void {
  for (const name of BALANCE_SECTION_NAMES) {
    // A fetch that started before the action would overwrite its result.
    queryClient.cancelQueries({ queryKey: queryKeys[name] });
    queryClient.setQueryData(queryKeys[name], home[name]);
  }
}
