import { buildTransaction } from '../../../dev/in-memory-api/routes/transactions';
import searchTable from '../../../server/tests/shared_cases/transaction_search.json';
import { getPeriodBounds, matchesFilters } from './transactionFilters';

beforeEach(() => jest.setSystemTime(new Date(2027, 2, 31, 15, 30)));

test('the last 7 days include today', () => {
  expect(getPeriodBounds('last7Days')).toEqual({
    createdFrom: new Date(2027, 2, 25).toISOString(),
  });
});

test('on 31 March, last month is February', () => {
  expect(getPeriodBounds('lastMonth')).toEqual({
    createdFrom: new Date(2027, 1, 1).toISOString(),
    createdBefore: new Date(2027, 2, 1).toISOString(),
  });
});

test.each([
  ['dispute_credit', true],
  ['refund', false],
] as const)('the %s filter matches a dispute credit: %s', (kind, expected) => {
  const row = buildTransaction({ kind: 'refund', isDisputeCredit: true });

  expect(matchesFilters(row, { kind })).toBe(expected);
});

test.each(searchTable.cases)(
  'a stored row matches "$search" as on the server',
  ({ search, expectedNames }) => {
    const matches = searchTable.merchants.filter(({ name, city }) =>
      matchesFilters(
        buildTransaction({ merchantName: name, merchantCity: city }),
        { search }
      )
    );

    expect(matches.map(({ name }) => name)).toEqual(expectedNames);
  }
);
