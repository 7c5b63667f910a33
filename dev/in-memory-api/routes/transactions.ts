import type { Schemas } from '../../../src/api';
import { buildPage } from '../buildPage';
import { defineRoute } from '../defineRoute';
import { buildAnnotation } from './annotations';

/** Returns a settled EUR 40 dinner in Paris, with `overrides` applied. */
export function buildTransaction(
  overrides: Partial<Schemas['Transaction']> = {}
): Schemas['Transaction'] {
  const { merchantName = 'Chez Margot' } = overrides;
  return {
    id: 'transaction-1',
    parentId: null,
    walletId: 'wallet-EUR',
    cardId: 'card-1',
    kind: 'card_purchase',
    state: 'settled',
    amount: '-40.00',
    currency: 'EUR',
    localAmount: '40.00',
    localCurrency: 'EUR',
    rate: '1.65',
    valueAUD: '66.00',
    merchantName,
    merchantDisplayName: merchantName,
    merchantCategory: 'food',
    merchantCity: 'Paris',
    merchantCountry: 'FR',
    counterpartyName: null,
    reference: null,
    declineReason: null,
    isCash: false,
    isDcc: false,
    isDeposit: false,
    isChargeReversed: false,
    isDisputeCredit: false,
    category: 'food',
    note: null,
    isWork: false,
    receiptCount: 0,
    cashback: null,
    disputeState: null,
    createdAt: new Date().toISOString(),
    ...overrides,
  };
}

export function buildPurchase(
  overrides: Partial<Schemas['Purchase']> = {}
): Schemas['Purchase'] {
  return {
    paymentChannel: 'in_store',
    worthAUD: '66.00',
    paidFrom: [{ walletId: 'wallet-EUR', currency: 'EUR', amount: '-40.00' }],
    heldAmount: '0.00',
    fallbackHeldAmountAUD: '0.00',
    holdReleaseAt: null,
    capturedAmount: '40.00',
    isPartiallyApproved: false,
    operatorFee: '0.00',
    timeline: [],
    refundedAmount: '0.00',
    declineShortfallAUD: null,
    retry: null,
    fundingSwaps: [],
    dispute: null,
    disputeCreditAmount: '0.00',
    canDispute: true,
    reportableAmount: '40.00',
    noCashbackReason: null,
    ...overrides,
  };
}

export function buildTransactionDetail(
  overrides: Partial<Schemas['TransactionDetail']> = {}
): Schemas['TransactionDetail'] {
  return {
    ...buildTransaction(overrides),
    receiptNumber: 'CP-7K2M-Q3AX',
    annotation: buildAnnotation(),
    isCategoryEditable: true,
    card: { id: 'card-1', type: 'virtual', last4: '4821' },
    purchase: buildPurchase(),
    purchaseTransactionId: null,
    creditKind: null,
    splitId: null,
    expenseId: null,
    bankDetails: null,
    payoutReturnReason: null,
    payoutReviewReason: null,
    payoutArrivesOn: null,
    isWithdrawal: null,
    ...overrides,
  };
}

export const transactionRoutes = [
  defineRoute('get', '/transactions', () => buildPage()),
  defineRoute('get', '/holds', () => []),
];
