import { formatDateRange } from './dates';

test.each([
  ['2027-01-02', '2027-01-02', '2 Jan'],
  ['2027-01-02', '2027-01-15', '2–15 Jan'],
  ['2027-01-28', '2027-02-03', '28 Jan – 3 Feb'],
  ['2027-12-28', '2028-01-03', '28 Dec – 3 Jan 2028'],
  ['2026-07-01', '2027-06-30', '1 Jul 2026 – 30 Jun'],
])('%s to %s is "%s"', (startDate, endDate, expectedText) => {
  jest.setSystemTime(new Date(2027, 5, 1));

  expect(formatDateRange({ startDate, endDate })).toBe(expectedText);
});
