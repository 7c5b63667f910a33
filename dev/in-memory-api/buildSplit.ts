import type { Schemas } from '../../src/api';

export const SPLIT_ID = '3f2b8c1e-7a4d-4e9b-b1c2-5d6e7f8a9b0c';

/** Returns the requested ¥4,500 share of Jack O. */
export function buildShare(
  fields: Partial<Schemas['SplitShare']> = {}
): Schemas['SplitShare'] {
  return {
    id: 'share-1',
    splitId: SPLIT_ID,
    name: 'Jack O.',
    hasAccount: true,
    participantMobile: '+61491570156',
    mobileLastDigits: '156',
    isMine: false,
    isOwner: false,
    amount: '4500',
    state: 'requested',
    isPaidInCash: false,
    repaymentDue: '0',
    repaidAmount: '0',
    paidTxnId: null,
    invitedAt: null,
    canRemind: true,
    nextReminderAt: null,
    ...fields,
  };
}

/** Returns ¥9,000 that the user has split with Jack O. */
export function buildSplit(
  fields: Partial<Schemas['Split']> = {}
): Schemas['Split'] {
  const ownerFields = {
    id: 'share-0',
    name: 'Mia T.',
    isMine: true,
    isOwner: true,
  };
  return {
    id: SPLIT_ID,
    title: 'Dinner in Shibuya',
    ownerName: 'Mia T.',
    isMine: true,
    hasPaidOwner: true,
    currency: 'JPY',
    total: '9000',
    refundedAmount: '0',
    paidAmount: '4500',
    outstandingAmount: '4500',
    unassignedAmount: '0',
    repaymentDue: '0',
    mode: 'equal',
    state: 'open',
    sourceTransactionId: null,
    shares: [
      buildShare({ ...ownerFields, state: 'paid', canRemind: false }),
      buildShare(),
    ],
    createdAt: '2027-01-06T00:00:00Z',
    ...fields,
  };
}
