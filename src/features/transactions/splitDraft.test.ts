import {
  buildPurchase,
  buildTransactionDetail,
} from '../../../dev/in-memory-api/routes/transactions';
import { buildSplitDraft } from './splitDraft';

test('a purchase is split at its local price, whichever wallet paid', () => {
  const purchase = buildTransactionDetail({
    amount: '-66.00',
    currency: 'AUD',
  });

  expect(buildSplitDraft(purchase)).toMatchObject({
    total: '40.00',
    currency: 'EUR',
  });
});

test('a price in a currency with no wallet is split in AUD', () => {
  const purchase = buildTransactionDetail({ localCurrency: 'MXN' });

  expect(buildSplitDraft(purchase)).toMatchObject({
    total: '66.00',
    currency: 'AUD',
  });
});

test("a price is rounded to its wallet's decimals", () => {
  const purchase = buildTransactionDetail({
    localAmount: '85000.50',
    localCurrency: 'IDR',
  });

  expect(buildSplitDraft(purchase)?.total).toBe('85001');
});

test('a declined purchase cannot be split', () => {
  expect(
    buildSplitDraft(buildTransactionDetail({ state: 'declined' }))
  ).toBeUndefined();
});

test.each([
  ['10.00', '30.00'],
  ['40.00', undefined],
])('after a refund of %s, the total is %s', (refundedAmount, expectedTotal) => {
  const purchase = buildPurchase({ refundedAmount });

  const splitDraft = buildSplitDraft(buildTransactionDetail({ purchase }));

  expect(splitDraft?.total).toBe(expectedTotal);
});
