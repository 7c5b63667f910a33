import type { Schemas } from '../../../src/api';
import { defineRoute, throwNotFound } from '../defineRoute';
import { createApiState, getServerTime } from '../state';
import { addToBalance } from './wallets';

export const LOAD_LIMITS: Schemas['LoadLimits'] = {
  minAmount: '10.00',
  maxAmount: '10000.00',
  dailyCap: '10000.00',
  remainingToday: '10000.00',
  fee: '0.00',
  pendingCount: 0,
  pendingAmount: '0.00',
};

/** Returns a load of $50 from the default card. */
export function buildLoadStatus(
  status: Schemas['LoadStatus']['status'] = 'action_required'
): Schemas['LoadStatus'] {
  const amount = '50.00';
  const fundingCard = createApiState().fundingCards[0]!;
  const challenge = {
    url: 'https://bank.example/3ds',
    returnUrl: 'https://curlew.test/loads/return',
  };
  const receipt = {
    transactionId: 'transaction-1',
    receiptNumber: 'LD-7K2M-93QX',
    amount,
    fee: LOAD_LIMITS.fee,
    newBalance: '150.00',
    isFirstLoad: false,
    fundingCard,
    createdAt: '2027-01-08T00:00:00Z',
  };
  return {
    id: 'load-1',
    status,
    amount,
    fundingCard,
    challenge: status === 'action_required' ? challenge : null,
    receipt: status === 'settled' ? receipt : null,
    declineMessage:
      status === 'declined' ? 'Your bank declined this card.' : null,
  };
}

export const loadRoutes = [
  defineRoute('get', '/low-balance-rule', () => ({
    threshold: null,
    topUp: null,
  })),

  defineRoute('get', '/funding-cards', ({ state }) => state.fundingCards),

  defineRoute('post', '/funding-cards', ({ body, state }) => {
    const last4 = body.number.slice(-4);
    const card = {
      id: `funding-card-${last4}`,
      brand: 'visa',
      last4,
      isDeclined: false,
    } as const;
    state.fundingCards.unshift(card);
    return card;
  }),

  defineRoute('get', '/loads/limits', () => LOAD_LIMITS),

  defineRoute(
    'get',
    '/loads/{id}',
    ({ state }) => state.load ?? throwNotFound()
  ),

  defineRoute('post', '/loads/{id}/cancel', ({ state }) => {
    state.load = buildLoadStatus('declined');
    return state.load;
  }),

  defineRoute('post', '/loads', ({ body, state }) => {
    addToBalance(state, 'AUD', body.amount);
    return {
      transactionId: 'transaction-1',
      receiptNumber: 'LD-7K2M-93QX',
      amount: body.amount,
      fee: LOAD_LIMITS.fee,
      newBalance: state.balances.AUD!,
      isFirstLoad: false,
      fundingCard: state.fundingCards.find(
        ({ id }) => id === body.fundingCardId
      )!,
      createdAt: getServerTime(state).toISOString(),
    };
  }),
];
