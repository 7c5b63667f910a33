// Gives a default to each field that a response of cache format 3 or 4 lacks.
import type { InfiniteData } from '@tanstack/react-query';
import { i18n } from '../i18n';
import type { CursorPage } from './pagination';
import type { queryKeys } from './queryKeys';
import type { Schemas } from './types';

type QueryName = keyof typeof queryKeys;
export type Pages<Item> = InfiniteData<CursorPage<Item>>;

export function migratePages<Item>(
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

function addDisplayName<Item extends { merchantName: string | null }>(
  item: Item
): Item {
  return { ...item, merchantDisplayName: item.merchantName };
}

function migrateTransaction<Row extends Schemas['Transaction']>(row: Row): Row {
  return {
    ...addDisplayName(row),
    category: row.merchantCategory,
    isDeposit: false,
    isWork: false,
    note: null,
    receiptCount: 0,
    valueAUD: null,
  };
}

function migrateTransactionDetail(
  transaction: Schemas['TransactionDetail']
): Schemas['TransactionDetail'] {
  const { purchase } = transaction;
  return {
    ...migrateTransaction(transaction),
    annotation: {
      note: '',
      isWork: false,
      isSpending: false,
      receiptFiles: [],
      limits: {
        maxNoteLength: 500,
        maxReceiptCount: 5,
        maxFileBytes: 10_485_760,
      },
    },
    isCategoryEditable: false,
    isWithdrawal: null,
    payoutArrivesOn: null,
    purchase: purchase && {
      ...purchase,
      noCashbackReason: null,
      dispute: purchase.dispute && addDisplayName(purchase.dispute),
    },
  };
}

function migratePayee(payee: Schemas['Payee']): Schemas['Payee'] {
  return { ...payee, isOwnAccount: false };
}

function migrateTrip<Trip extends Schemas['Trip']>(trip: Trip): Trip {
  return { ...trip, phoneTimeZone: null };
}

function migrateTripDetail(trip: Schemas['TripDetail']): Schemas['TripDetail'] {
  return {
    ...migrateTrip(trip),
    cashBalances: [],
    costPerDayAUD: null,
    dailyBudgetAUD: null,
    depositAUD: '0',
    pace: null,
  };
}

function addUnknownName<Debt>(debt: Debt): Debt {
  return { ...debt, names: [i18n.t('tripProgress:wrapUp.unknownName')] };
}

function migrateTripWrapUp(
  wrapUp: Schemas['TripWrapUp']
): Schemas['TripWrapUp'] {
  return {
    ...wrapUp,
    groupBalances: wrapUp.groupBalances.map(addUnknownName),
    openHolds: wrapUp.openHolds.map(addDisplayName),
    splitsToCollect: wrapUp.splitsToCollect.map(addUnknownName),
    splitsToPay: wrapUp.splitsToPay.map(addUnknownName),
  };
}

// Each function declares the type of its query's data, so the table accepts any parameter type.
const RESPONSE_MIGRATIONS: Partial<
  Record<QueryName, (data: never) => unknown>
> = {
  fundingCards: (cards: Schemas['FundingCard'][]) =>
    cards.map((card) => ({ ...card, isDeclined: false })),
  recentTransactions: (recent: Schemas['RecentTransactions']) => ({
    ...recent,
    results: recent.results.map(migrateTransaction),
  }),
  transactions: (pages) =>
    migratePages<Schemas['Transaction']>(pages, migrateTransaction),
  transaction: migrateTransactionDetail,
  payees: ({
    saved,
    recent,
  }: Record<'saved' | 'recent', Schemas['Payee'][]>) => ({
    saved: saved.map(migratePayee),
    recent: recent.map(migratePayee),
  }),
  holds: (holds: Schemas['Hold'][]) => holds.map(addDisplayName),
  dispute: addDisplayName,
  caseDisputes: (disputes: Schemas['Dispute'][]) =>
    disputes.map(addDisplayName),
  cashbackEntries: (pages) =>
    migratePages<Schemas['CashbackEntry']>(pages, addDisplayName),
  currentTrip: (trip: Schemas['TripDetail'] | null) =>
    trip && migrateTripDetail(trip),
  nextTrip: (next: Schemas['NextTrip']) => ({
    ...next,
    trip: next.trip && migrateTrip(next.trip),
  }),
  trip: migrateTripDetail,
  tripWrapUp: migrateTripWrapUp,
  trips: (pages) => migratePages<Schemas['Trip']>(pages, migrateTrip),
};

export function migrateResponse(queryName: unknown, data: unknown): unknown {
  const migrateData = RESPONSE_MIGRATIONS[queryName as QueryName];
  return migrateData ? migrateData(data as never) : data;
}

const FORMAT_4_MIGRATIONS: typeof RESPONSE_MIGRATIONS = {
  notifications: (pages) =>
    migratePages<Schemas['Notification']>(pages, (notification) => ({
      ...notification,
      kind: null,
    })),
};

export function migrateFormat4Response(
  queryName: unknown,
  data: unknown
): unknown {
  const migrateData = FORMAT_4_MIGRATIONS[queryName as QueryName];
  return migrateData ? migrateData(data as never) : data;
}
