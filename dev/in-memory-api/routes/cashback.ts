import type { Schemas } from '../../../src/api';
import { defineRoute } from '../defineRoute';

export const EMPTY_CASHBACK_PAGE: Schemas['CashbackPage'] = {
  results: [],
  nextCursor: null,
  lifetimeAUD: '0.00',
  pendingAUD: '0.00',
  paidAUD: '0.00',
  thisMonthAUD: '0.00',
  rate: '0.02',
  pendingDays: 30,
  eligibleCategories: ['food', 'drinks', 'transport', 'accommodation'],
};

export const cashbackRoutes = [
  defineRoute('get', '/cashback', () => EMPTY_CASHBACK_PAGE),
];
