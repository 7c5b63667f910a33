// Raises a response of cache format 1 to format 3.
import Big from 'big.js';
import { migratePages } from './responseMigrations';
import type { Schemas } from './types';

type StoredRate = Schemas['CurrencyRate'] | Schemas['RateHistory'];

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

export function migrateFormat1Response(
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
