import Big from 'big.js';
import type { Schemas, WalletCurrency } from '../../src/api';
import { convertAmount, getFixedRate } from './rates';

export const GROUP_ID = '0193a000-0000-4000-8000-000000000001';

function buildMember(
  id: string,
  name: string,
  balanceAUD: string,
  overrides: Partial<Schemas['GroupMember']> = {}
): Schemas['GroupMember'] {
  return {
    id,
    name,
    balanceAUD,
    state: 'active',
    invitedAccountName: null,
    mobileLastDigits: null,
    linkUrl: null,
    nextReminderAt: null,
    ...overrides,
  };
}

/** By default, the user and the guest Sam both owe Jack. */
export function buildGroup(
  overrides: Partial<Schemas['Group']> = {}
): Schemas['Group'] {
  return {
    id: GROUP_ID,
    name: 'Japan crew',
    myMemberId: 'mia',
    myBalanceAUD: '-60.00',
    expenseCount: 1,
    totalAUD: '180.00',
    members: [
      buildMember('mia', 'Mia T.', '-60.00'),
      buildMember('jack', 'Jack O.', '120.00'),
      buildMember('sam', 'Sam', '-60.00', {
        state: 'guest',
        linkUrl: 'https://curlew.test/guest/token-1',
      }),
    ],
    suggestedPayments: [
      { fromMemberId: 'mia', toMemberId: 'jack', amountAUD: '60.00' },
      { fromMemberId: 'sam', toMemberId: 'jack', amountAUD: '60.00' },
    ],
    updatedAt: '2027-01-07T00:00:00Z',
    ...overrides,
  };
}

/** By default, ¥18,000 that Jack paid for the whole group. The shares are always equal. */
export function buildExpense(
  request: Partial<Schemas['CreateExpenseRequest']> = {}
): Schemas['Expense'] {
  const { amount = '18000', currency = 'JPY' } = request;
  const memberIds = request.shares?.map(({ memberId }) => memberId) ?? [
    'mia',
    'jack',
    'sam',
  ];
  const amountAUD = convertAmount(amount, currency as WalletCurrency, 'AUD');
  return {
    id: 'expense-1',
    groupId: GROUP_ID,
    version: 1,
    title: 'Izakaya',
    category: 'food',
    date: '2027-01-07',
    paymentMethod: 'card',
    unitsPerAUD: getFixedRate('AUD', currency as WalletCurrency).toFixed(),
    rateSource: 'daily',
    payerMemberId: 'jack',
    mode: 'equal',
    isAuthor: true,
    sourceTransactionId: null,
    isDeleted: false,
    createdAt: '2027-01-07T00:00:00Z',
    ...request,
    amount,
    currency,
    amountAUD,
    shares: memberIds.map((memberId) => ({
      memberId,
      weight: '1',
      amount: Big(amount).div(memberIds.length).toFixed(0),
      amountAUD: Big(amountAUD).div(memberIds.length).toFixed(2),
    })),
  };
}
