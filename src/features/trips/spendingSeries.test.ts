import { formatIsoDate } from '../../utils/dates';
import { buildSpendingSeries } from './spendingSeries';

function buildDays(amounts) {
  return amounts.map((spentAUD, index) => ({
    date: formatIsoDate(new Date(2027, 0, 1 + index)),
    spentAUD,
  }));
}

test('an active trip selects its latest bar with spending', () => {
  const days = buildDays(['90', '10', '0']);

  expect(
    buildSpendingSeries({ days, state: 'active' }).defaultBar.startDate
  ).toBe('2027-01-02');
});

test('an ended trip selects its highest bar', () => {
  const days = buildDays(['9', '90', '10']);

  expect(
    buildSpendingSeries({ days, state: 'ended' }).defaultBar.startDate
  ).toBe('2027-01-02');
});

test('a long trip is summed by week', () => {
  const days = buildDays(Array(50).fill('0.10'));

  const { bars } = buildSpendingSeries({ days, state: 'ended' });

  expect(bars.map(({ spentAUD }) => spentAUD.toFixed(2))).toEqual([
    ...Array(7).fill('0.70'),
    '0.10',
  ]);
});
