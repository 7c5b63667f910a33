import type { Schemas } from '../../../src/api';
import { defineRoute } from '../defineRoute';
import { getServerTime } from '../state';
import type { ApiState } from '../state';
import { addToBalance, redeemQuote } from './wallets';

export const PAYEE: Schemas['Payee'] = {
  id: 'payee-1',
  kind: 'app_user',
  name: 'Jack O.',
  mobile: '+61491570156',
  bsb: null,
  accountNumber: null,
  isSaved: false,
  isOwnAccount: false,
  isNew: false,
  isClosed: false,
  lastPaidAt: null,
};

const LETTERS = 'abcdefghijklmnopqrstuvwxyz';

export function postPayment(
  state: ApiState,
  { currency, amount, reference = '', quoteId }: Schemas['CreateSendRequest']
): Schemas['Payment'] {
  const swap = quoteId === undefined ? null : redeemQuote(state, quoteId);
  addToBalance(state, currency, `-${amount}`);
  return {
    transactionId: 'transaction-1',
    receiptNumber: 'SN-7K2M-Q3AX',
    state: 'settled',
    payee: PAYEE,
    currency,
    amount,
    fee: '0',
    newBalance: state.balances[currency]!,
    swap,
    reference,
    reviewReason: null,
    createdAt: getServerTime(state).toISOString(),
  };
}

export const SEND_LIMITS: Schemas['SendLimits'] = {
  dailyCapAUD: '5000.00',
  remainingTodayAUD: '5000.00',
  resetsAt: '2027-01-08T13:00:00Z',
  isAUDNegative: false,
  shortfallAUD: '0.00',
  reviewThresholdAUD: null,
  reviewReason: 'We check large transfers funded by a new card.',
  maxReferenceLength: 140,
  maxBankReferenceLength: 18,
  bankReferenceCharacters: `${LETTERS}${LETTERS.toUpperCase()}0123456789 '#/.-`,
};

export const sendRoutes = [
  defineRoute('get', '/payees', () => []),
  defineRoute('get', '/payees/recent', () => []),
  defineRoute('post', '/recipient-lookups', () => PAYEE),

  defineRoute('get', '/sends/limits', ({ state }) => {
    const balance = state.balances.AUD ?? '0';
    const isAUDNegative = balance.startsWith('-');
    return {
      ...SEND_LIMITS,
      isAUDNegative,
      shortfallAUD: isAUDNegative ? balance.slice(1) : '0.00',
    };
  }),

  defineRoute('post', '/sends', ({ body, state }) => postPayment(state, body)),
];
