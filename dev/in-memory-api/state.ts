import type { Schemas, WalletCurrency } from '../../src/api';
import { buildCard } from './buildCard';
import { buildSplit } from './buildSplit';

export interface ApiState {
  /** How far the server's clock is ahead of the phone's. */
  clockOffsetMs: number;
  /** Tokens from an earlier generation get 401. */
  tokenGeneration: number;
  user: Schemas['User'];
  cards: Schemas['Card'][];
  cardTokens: Schemas['CardToken'][];
  fundingCards: Schemas['FundingCard'][];
  load: Schemas['LoadStatus'] | null;
  balances: Partial<Record<WalletCurrency, string>>;
  rateFreshness: Schemas['RateFreshness'];
  resourceVersions: Schemas['Home']['resourceVersions'];
  quotes: Schemas['Quote'][];
  /** Null once the user has lost access to it. */
  split: Schemas['Split'] | null;
  groups: Schemas['Group'][];
  groupInvitations: Schemas['GroupInvitation'][];
  expenses: Schemas['Expense'][];
  shareablePurchases: Schemas['ShareablePurchase'][];
  responsesByIdempotencyKey: Map<string, unknown>;
  cancelledIdempotencyKeys: Set<string>;
}

export function createApiState(): ApiState {
  return {
    clockOffsetMs: 0,
    tokenGeneration: 0,
    user: {
      id: 'user-1',
      email: 'mia@example.com',
      mobile: '+61491570006',
      isMobileConfirmed: true,
      legalName: 'Mia Tran',
      dob: '2004-03-14',
      address: {
        street: '12 Wattle Street',
        suburb: 'Brunswick',
        state: 'VIC',
        postcode: '3056',
      },
      residencyCountry: 'AU',
      signUpStep: 'complete',
      kycState: 'verified',
      kycReviewReason: null,
      remainingResubmissionCount: 0,
      isSuspended: false,
      cardProgram: 'standard',
      restrictedUntil: null,
      restrictionCapAUD: '500.00',
      createdAt: '2027-01-01T00:00:00Z',
    },
    cards: [buildCard()],
    fundingCards: [
      {
        id: 'funding-card-0193',
        brand: 'visa',
        last4: '0193',
        isDeclined: false,
      },
    ],
    cardTokens: [],
    load: null,
    balances: { AUD: '100' },
    resourceVersions: {},
    rateFreshness: {
      ageSeconds: 0,
      secondsUntilStale: 900,
      isMarketClosed: false,
    },
    quotes: [],
    split: buildSplit(),
    groups: [],
    groupInvitations: [],
    expenses: [],
    shareablePurchases: [],
    responsesByIdempotencyKey: new Map(),
    cancelledIdempotencyKeys: new Set(),
  };
}

export function getServerTime(state: ApiState): Date {
  return new Date(Date.now() + state.clockOffsetMs);
}

export function getCurrentTokens({
  tokenGeneration,
}: ApiState): Schemas['TokenPair'] {
  return {
    accessToken: `access-${tokenGeneration}`,
    refreshToken: `refresh-${tokenGeneration}`,
  };
}
