// Upgrades the query cache that an earlier release stored, so that it still opens offline.
import { hashKey } from '@tanstack/react-query';
import type { QueryKey } from '@tanstack/react-query';
import type { PersistedClient } from '@tanstack/react-query-persist-client';
import { migrateFormat1Response } from './format1Responses';
import { listPageResults } from './pagination';
import { queryKeys } from './queryKeys';
import { migrateFormat4Response, migrateResponse } from './responseMigrations';
import type { Pages } from './responseMigrations';
import type { Schemas } from './types';

/** Raise it, and add a migration, when a persisted response changes shape. */
export const CACHE_FORMAT_VERSION = '5';

type StoredQuery = PersistedClient['clientState']['queries'][number];

/** The result is invalidated, because its new fields have defaults and not the server's values. */
function migrateQuery(
  query: StoredQuery,
  migrateData: typeof migrateFormat1Response
): StoredQuery {
  const { queryKey, state } = query;
  const data = migrateData(queryKey[0], state.data, state.dataUpdatedAt);
  return { ...query, state: { ...state, data, isInvalidated: true } };
}

function copyQuery(
  source: StoredQuery,
  queryKey: QueryKey,
  data: unknown
): StoredQuery {
  const queryHash = hashKey(queryKey);
  const state = { ...source.state, data };
  // `queryType` is omitted, or a copy of an infinite query would be fetched as pages.
  return { ...source, queryKey, queryHash, queryType: undefined, state };
}

/** In format 1, Home read the first page of the history. */
function buildRecentTransactions(queries: StoredQuery[]): StoredQuery[] {
  const historyHash = hashKey(queryKeys.transactions({}));
  return queries
    .filter(({ queryHash }) => queryHash === historyHash)
    .map((history) =>
      copyQuery(history, queryKeys.recentTransactions, {
        results: listPageResults(history.state.data as Pages<unknown>),
        hasOlderRows: true,
      })
    );
}

function isHoldsQuery({ queryKey: [queryName] }: StoredQuery): boolean {
  return queryName === 'holds';
}

/** Format 1 has a query for each wallet. The merged one has the age of the oldest. */
function mergeHolds(queries: StoredQuery[]): StoredQuery[] {
  const walletQueries = queries
    .filter(isHoldsQuery)
    .sort(
      (first, second) => first.state.dataUpdatedAt - second.state.dataUpdatedAt
    );
  const holds = walletQueries.flatMap(({ queryKey: [, walletId], state }) =>
    (state.data as Schemas['Hold'][]).filter(
      (hold) => hold.walletId === walletId
    )
  );
  const [oldestQuery] = walletQueries;
  return oldestQuery ? [copyQuery(oldestQuery, queryKeys.holds, holds)] : [];
}

function migrateFormat1Queries(storedQueries: StoredQuery[]): StoredQuery[] {
  const queries = storedQueries.map((query) =>
    migrateQuery(query, migrateFormat1Response)
  );
  return [
    ...queries.filter((query) => !isHoldsQuery(query)),
    ...buildRecentTransactions(queries),
    ...mergeHolds(queries),
  ];
}

/** Parses a stored cache and upgrades formats 1, 3 and 4. The persister discards other old ones. */
export function deserializeCache(json: string): PersistedClient {
  const client: PersistedClient = JSON.parse(json);
  const { clientState } = client;
  if (client.buster === '1') {
    clientState.queries = migrateFormat1Queries(clientState.queries);
    client.buster = '3';
  }
  if (client.buster === '3') {
    clientState.queries = clientState.queries.map((query) =>
      migrateQuery(query, migrateResponse)
    );
    client.buster = '4';
  }
  if (client.buster === '4') {
    clientState.queries = clientState.queries.map((query) =>
      migrateQuery(query, migrateFormat4Response)
    );
    client.buster = CACHE_FORMAT_VERSION;
  }
  return client;
}
