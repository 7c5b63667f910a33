import { buildTransaction } from '../../../dev/in-memory-api/routes/transactions';
import {
  getAmountColor,
  getDisplayAmounts,
  getRowAmounts,
} from './transactionAmounts';

const PAID_FROM_AUD = { amount: '-66.00', currency: 'AUD' } as const;

test("a purchase shows the merchant's price first", () => {
  expect(getDisplayAmounts(buildTransaction(PAID_FROM_AUD))).toEqual({
    primary: { amount: '-40.00', currency: 'EUR' },
    secondary: PAID_FROM_AUD,
  });
});

test("a wallet's history shows the wallet amount first", () => {
  const { primary } = getDisplayAmounts(buildTransaction(PAID_FROM_AUD), {
    prefersWalletAmount: true,
  });

  expect(primary).toEqual(PAID_FROM_AUD);
});

test("a purchase in the wallet's currency has one amount", () => {
  expect(getDisplayAmounts(buildTransaction()).secondary).toBeUndefined();
});

test('a refund is positive', () => {
  const refund = buildTransaction({
    kind: 'refund',
    amount: '66.00',
    currency: 'AUD',
  });

  expect(getDisplayAmounts(refund).primary.amount).toBe('40.00');
});

test('the two sides of a swap have opposite signs', () => {
  const swap = buildTransaction({ kind: 'swap', ...PAID_FROM_AUD });

  expect(getDisplayAmounts(swap)).toEqual({
    primary: PAID_FROM_AUD,
    secondary: { amount: '40.00', currency: 'EUR' },
  });
});

test('a declined purchase has one unsigned amount', () => {
  const decline = buildTransaction({ state: 'declined', ...PAID_FROM_AUD });

  expect(getDisplayAmounts(decline)).toEqual({
    primary: { amount: '40.00', currency: 'EUR' },
  });
});

test('a pending refund is muted, unlike a credit that can be spent', () => {
  const refund = buildTransaction({ kind: 'refund', amount: '40.00' });

  expect(getAmountColor(refund)).toBe('success');
  expect(getAmountColor({ ...refund, state: 'pending' })).toBe('text-muted');
});

test('a row of a foreign wallet has its AUD value below the price', () => {
  expect(getRowAmounts(buildTransaction()).secondary).toEqual({
    amount: '66.00',
    currency: 'AUD',
    isSigned: false,
  });
});

test('a row with no known AUD value has one amount', () => {
  const row = buildTransaction({ valueAUD: null });

  expect(getRowAmounts(row).secondary).toBeUndefined();
});

test("a wallet's part of a price does not get the whole price's value", () => {
  const row = buildTransaction({ amount: '-25.00' });

  expect(
    getRowAmounts(row, { prefersWalletAmount: true }).secondary
  ).toBeUndefined();
});

test('a swap row leads with what was bought', () => {
  const swap = buildTransaction({ ...PAID_FROM_AUD, kind: 'swap' });

  expect(getRowAmounts(swap)).toMatchObject({
    primary: { amount: '40.00', currency: 'EUR', color: 'success' },
    secondary: { amount: '-66.00', currency: 'AUD' },
  });
});
