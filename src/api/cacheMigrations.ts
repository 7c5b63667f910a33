// Upgrades the responses that an earlier release stored, so that they still open offline.
import { hashKey } from '@tanstack/react-query';
import type { InfiniteData, QueryKey } from '@tanstack/react-query';
import type { PersistedClient } from '@tanstack/react-query-persist-client';
import Big from 'big.js';
import { listPageResults } from './pagination';
import type { CursorPage } from './pagination';
import { queryKeys } from './queryKeys';
import type { Schemas } from './types';

/** Raise it, and add a migration, when a persisted response changes shape. */
export const CACHE_FORMAT_VERSION = '3';

type StoredQuery = PersistedClient['clientState']['queries'][number];
type StoredRate = Schemas['CurrencyRate'] | Schemas['RateHistory'];
type Pages<Item> = InfiniteData<CursorPage<Item>>;

function migratePages<Item>(
  data: unknown,
  migrateItem: (item: Item) => Item
): Pages<Item> {
  const { pages, pageParams } = data as Pages<Item>;
  return {
    pageParams,
    pages: pages.map((page) => ({
      ...page,
      results: page.results.map(migrateItem),
    })),
  };
}

function migrateUser(user: Schemas['User']): Schemas['User'] {
  return {
    ...user,
    isSuspended: false,
    kycReviewReason: null,
    remainingResubmissionCount: 0,
    restrictionCapAUD: '500.00',
  };
}

function migrateCards(cards: Schemas['Card'][]): Schemas['Card'][] {
  return cards.map((card) => ({
    ...card,
    dailyLimitRemainingAUD: null,
    dailyLimitResetSeconds: 0,
    dailyLimitResetDeadlineMs: 0,
    expectedOn: null,
  }));
}

function migrateTransaction(
  transaction: Schemas['Transaction']
): Schemas['Transaction'] {
  return { ...transaction, isChargeReversed: false, isDisputeCredit: false };
}

function migrateTransactionDetail(
  transaction: Schemas['TransactionDetail']
): Schemas['TransactionDetail'] {
  const { localAmount, purchase, state } = transaction;
  return {
    ...transaction,
    bankDetails: null,
    creditKind: null,
    payoutReviewReason: null,
    expenseId: null,
    isChargeReversed: false,
    isDisputeCredit: false,
    purchase: purchase && {
      ...purchase,
      capturedAmount: state === 'settled' && localAmount ? localAmount : '0',
      dispute: purchase.dispute && {
        ...purchase.dispute,
        creditedAmount: '0',
        nextUpdateOn: null,
      },
      disputeCreditAmount: '0',
      fallbackHeldAmountAUD: '0',
      isPartiallyApproved: false,
      operatorFee: '0',
      reportableAmount: localAmount ?? '0',
      retry: null,
      timeline: [],
    },
  };
}

function migrateSplit(split: Schemas['Split']): Schemas['Split'] {
  const { total, paidAmount, outstandingAmount, shares } = split;
  return {
    ...split,
    refundedAmount: '0',
    repaymentDue: '0',
    unassignedAmount: Big(total)
      .minus(paidAmount)
      .minus(outstandingAmount)
      .toFixed(),
    shares: shares.map((share) => ({
      ...share,
      hasAccount: share.name !== null,
      isPaidInCash: false,
      repaidAmount: '0',
      repaymentDue: '0',
    })),
  };
}

function migrateRate(rate: StoredRate, receivedAtMs: number): StoredRate {
  const rateFreshness = {
    ageSeconds: Math.floor(
      (receivedAtMs - Date.parse(rate.publishedAt)) / 1000
    ),
    secondsUntilStale: 0,
    isMarketClosed: false,
  };
  return { ...rate, rateFreshness };
}

function migrateData(
  queryName: unknown,
  data: unknown,
  receivedAtMs: number
): unknown {
  switch (queryName) {
    case 'currentUser':
      return migrateUser(data as Schemas['User']);
    case 'cards':
      return migrateCards(data as Schemas['Card'][]);
    case 'transactions':
      return migratePages(data, migrateTransaction);
    case 'transaction':
      return migrateTransactionDetail(data as Schemas['TransactionDetail']);
    case 'split':
      return migrateSplit(data as Schemas['Split']);
    case 'ownedSplits':
      return migratePages(data, migrateSplit);
    case 'tripWrapUp':
      return { ...(data as Schemas['TripWrapUp']), groupBalances: [] };
    case 'rates':
      return (data as StoredRate[]).map((rate) =>
        migrateRate(rate, receivedAtMs)
      );
    case 'rateHistory':
      return migrateRate(data as StoredRate, receivedAtMs);
    default:
      return data;
  }
}

/** The result is invalidated, because its new fields have defaults and not the server's values. */
function migrateQuery(query: StoredQuery): StoredQuery {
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

/** Format 1 has a query for each wallet. The merged one has the age of the oldest. */
function mergeHolds(queries: StoredQuery[]): StoredQuery[] {
  const walletQueries = queries
    .filter(({ queryKey: [queryName] }) => queryName === 'holds')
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

/** Parses a stored cache and upgrades format 1. The persister discards any other old format. */
export function deserializeCache(json: string): PersistedClient {
  const client: PersistedClient = JSON.parse(json);
  if (client.buster === '1') {
    const queries = client.clientState.queries.map(migrateQuery);
    client.clientState.queries = [
      ...queries,
      ...buildRecentTransactions(queries),
      ...mergeHolds(queries),
    ];
    client.buster = CACHE_FORMAT_VERSION;
  }
  return client;
}
