import { buildTransaction } from '../../../dev/in-memory-api/routes/transactions';
import { getAmountColor, getDisplayAmounts } from './transactionAmounts';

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
