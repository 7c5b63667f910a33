import { buildTransaction } from '../../../dev/in-memory-api/routes/transactions';
import {
  getDateBounds,
  listDatePresets,
  matchesFilters,
} from './transactionFilters';

const FEBRUARY = { startDate: '2027-02-01', endDate: '2027-02-28' };

test.each([
  ['Last 7 days', { startDate: '2027-03-25', endDate: '2027-03-31' }],
  ['Last month', FEBRUARY],
])('on 31 March, "%s" is %j', (label, range) => {
  jest.setSystemTime(new Date(2027, 2, 31, 15, 30));

  expect(listDatePresets()).toContainEqual({ label, range });
});

test('the bounds of a date range include its whole last day', () => {
  expect(getDateBounds(FEBRUARY)).toEqual({
    createdFrom: new Date(2027, 1, 1).toISOString(),
    createdBefore: new Date(2027, 2, 1).toISOString(),
  });
});

test.each([
  [new Date(2027, 1, 28, 23, 59), true],
  [new Date(2027, 2, 1), false],
])('a row of %s is in February: %s', (createdAt, expected) => {
  const row = buildTransaction({ createdAt: createdAt.toISOString() });

  expect(matchesFilters(row, { dateRange: FEBRUARY })).toBe(expected);
});

test.each([
  ['dispute_credit', true],
  ['refund', false],
] as const)('the %s filter matches a dispute credit: %s', (kind, expected) => {
  const row = buildTransaction({ kind: 'refund', isDisputeCredit: true });

  expect(matchesFilters(row, { kind })).toBe(expected);
});

test("the category filter reads the user's own category", () => {
  const row = buildTransaction({ category: 'drinks' });

  expect(matchesFilters(row, { category: 'drinks' })).toBe(true);
});
