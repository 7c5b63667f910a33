import { buildTransaction } from '../../../dev/in-memory-api/routes/transactions';
import {
  getTransactionSubtitle,
  getTransactionTitle,
} from './transactionLabels';
import type { Transaction } from './types';

test.each<[string, Partial<Transaction>]>([
  ['EUR to AUD', { kind: 'swap', localCurrency: 'AUD' }],
  ['AUD to EUR', { kind: 'swap', amount: '40.00', localCurrency: 'AUD' }],
  ['Cash back', { kind: 'cashback', amount: '1.32' }],
  ['Cash back reversed', { kind: 'cashback', amount: '-1.32' }],
  [
    'Jack O.',
    { kind: 'receive', merchantName: null, counterpartyName: 'Jack O.' },
  ],
])('the title is "%s" for %j', (expectedTitle, fields) => {
  expect(getTransactionTitle(buildTransaction(fields))).toBe(expectedTitle);
});

test.each<[string, Partial<Transaction>]>([
  ['Pending hold', { state: 'pending' }],
  ['Hold released', { state: 'reversed', isDcc: true }],
  ['Charge reversed', { state: 'reversed', isChargeReversed: true }],
  ['Partly reversed', { isCash: true, isChargeReversed: true }],
  ['Refund pending', { kind: 'refund', amount: '40.00', state: 'pending' }],
  ['Refund cancelled', { kind: 'refund', amount: '40.00', state: 'reversed' }],
  ['Refund taken back', { kind: 'refund', amount: '-40.00' }],
  ['Deposit on hold', { state: 'pending', isDeposit: true }],
  ['Charged in AUD', { isCash: true, isDcc: true }],
  ['Under review', { disputeState: 'open', isDcc: true }],
  ['Transfer pending', { kind: 'send', state: 'pending' }],
  ['Returned', { kind: 'send', state: 'reversed' }],
  ['Dinner', { kind: 'split_payment', reference: 'Dinner' }],
])('the subtitle is "%s" for %j', (expectedLabel, fields) => {
  expect(getTransactionSubtitle(buildTransaction(fields))?.label).toBe(
    expectedLabel
  );
});
