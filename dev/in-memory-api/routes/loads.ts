import type { Schemas } from '../../../src/api';
import { defineRoute } from '../defineRoute';
import { getServerTime } from '../state';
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

export const loadRoutes = [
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

  defineRoute('post', '/loads', ({ body, state }) => {
    addToBalance(state, 'AUD', body.amount);
    return {
      transactionId: 'transaction-1',
      receiptNumber: 'LD-7K2M-93QX',
      amount: body.amount,
      fee: LOAD_LIMITS.fee,
      newBalance: state.balances.AUD!,
      fundingCard: state.fundingCards.find(
        ({ id }) => id === body.fundingCardId
      )!,
      createdAt: getServerTime(state).toISOString(),
    };
  }),
];
