import type { Schemas } from '../../../src/api';
import { defineRoute } from '../defineRoute';
import { PAYEE } from './sends';

const BANK_DETAILS = {
  accountName: 'Mia Tran',
  bsb: '062000',
  accountNumber: '87654321',
};

export const OWN_ACCOUNT: Schemas['Payee'] = {
  ...PAYEE,
  id: 'payee-own',
  kind: 'bank',
  name: BANK_DETAILS.accountName,
  mobile: null,
  bsb: BANK_DETAILS.bsb,
  accountNumber: BANK_DETAILS.accountNumber,
  isOwnAccount: true,
  isNew: true,
};

export const WITHDRAWAL_QUOTE: Schemas['WithdrawalQuote'] = {
  amount: '150.00',
  lines: [
    {
      currency: 'JPY',
      amount: '15000',
      amountAUD: '150.00',
      rate: '0.01',
      remainder: '0',
      remainderReason: null,
      heldAmount: '0',
    },
  ],
  debtAUD: '0.00',
  quoteIds: ['quote-0'],
  lifetimeSeconds: 30,
  reviewReason: null,
  arrivesOn: '2027-01-12',
  dailyCapAUD: '5000.00',
  capResetsAt: '2027-01-08T13:00:00Z',
};

export const WITHDRAWAL: Schemas['Withdrawal'] = {
  transactionId: 'transaction-1',
  receiptNumber: 'SD-7K2M-Q3AX',
  amount: WITHDRAWAL_QUOTE.amount,
  bankDetails: BANK_DETAILS,
  swaps: [],
  reviewReason: null,
  arrivesOn: WITHDRAWAL_QUOTE.arrivesOn,
  createdAt: '2027-01-08T01:00:00Z',
};

export const withdrawalRoutes = [
  defineRoute('get', '/payees/own', () => ({ payee: OWN_ACCOUNT })),
  defineRoute('post', '/withdrawal-quotes', () => WITHDRAWAL_QUOTE),
  defineRoute('post', '/withdrawals', () => WITHDRAWAL),
];
