import { listFinancialYears } from './financialYears';

test.each([
  ['2027-06-30', ['2026-07-01', '2027-06-30'], ['2025-07-01', '2026-06-30']],
  ['2027-07-01', ['2027-07-01', '2028-06-30'], ['2026-07-01', '2027-06-30']],
])('on %s, this financial year is %j and the last is %j', (today, ...years) => {
  const ranges = listFinancialYears(today).map(({ range }) => [
    range.startDate,
    range.endDate,
  ]);

  expect(ranges).toEqual(years);
});
