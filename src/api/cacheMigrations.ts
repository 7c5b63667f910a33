// Upgrades the responses that an earlier release stored, so that they still open offline.
import { hashKey } from '@tanstack/react-query';
import type { InfiniteData } from '@tanstack/react-query';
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
type SplitPages = InfiniteData<CursorPage<Schemas['Split']>>;
type TransactionPages = InfiniteData<CursorPage<Schemas['Transaction']>>;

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

function migrateTransactionPages(data: TransactionPages): TransactionPages {
  const pages = data.pages.map((page) => ({
    ...page,
    results: page.results.map((row) => ({ ...row, isChargeReversed: false })),
  }));
  return { ...data, pages };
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

function migrateSplitPages(data: SplitPages): SplitPages {
  const pages = data.pages.map((page) => ({
    ...page,
    results: page.results.map(migrateSplit),
  }));
  return { ...data, pages };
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
  resource: unknown,
  data: unknown,
  receivedAtMs: number
): unknown {
  switch (resource) {
    case 'currentUser':
      return migrateUser(data as Schemas['User']);
    case 'cards':
      return migrateCards(data as Schemas['Card'][]);
    case 'transactions':
      return migrateTransactionPages(data as TransactionPages);
    case 'transaction':
      return migrateTransactionDetail(data as Schemas['TransactionDetail']);
    case 'split':
      return migrateSplit(data as Schemas['Split']);
    case 'ownedSplits':
      return migrateSplitPages(data as SplitPages);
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

/** Copies the history's first page and a wallet's holds to the queries that Home now reads. */
function listHomeSections(queries: StoredQuery[]): StoredQuery[] {
  const sections: StoredQuery[] = [];
  const history = queries.find(
    ({ queryHash }) => queryHash === hashKey(queryKeys.transactions({}))
  );
  if (history) {
    const pages = history.state.data as TransactionPages;
    const data = { results: listPageResults(pages), hasOlderRows: true };
    sections.push({
      ...history,
      queryKey: queryKeys.recentTransactions,
      state: { ...history.state, data },
    });
  }
  const holds = queries.find(({ queryKey }) => queryKey[0] === 'holds');
  if (holds) {
    sections.push({ ...holds, queryKey: queryKeys.holds });
  }
  return sections.map((query) => ({
    ...query,
    queryHash: hashKey(query.queryKey),
  }));
}

/** Parses a stored cache and upgrades format 1. The persister discards any other old format. */
export function deserializeCache(json: string): PersistedClient {
  const client: PersistedClient = JSON.parse(json);
  if (client.buster === '1') {
    for (const { queryKey, state } of client.clientState.queries) {
      state.data = migrateData(queryKey[0], state.data, state.dataUpdatedAt);
    }
    client.clientState.queries.push(
      ...listHomeSections(client.clientState.queries)
    );
    client.buster = CACHE_FORMAT_VERSION;
  }
  return client;
}
