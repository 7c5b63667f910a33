import { formatIsoDate } from '../../utils/dates';
import { buildSpendingSeries } from './spendingSeries';

function buildDays(amounts) {
  return amounts.map((spentAUD, index) => ({
    date: formatIsoDate(new Date(2027, 0, 1 + index)),
    spentAUD,
  }));
}

test.each([
  ['active', 'latest bar with spending', ['90', '10', '0']],
  ['ended', 'highest bar', ['9', '90', '10']],
])('an %s trip selects its %s', (state, _, amounts) => {
  const series = buildSpendingSeries({ days: buildDays(amounts), state });

  expect(series.defaultBar.startDate).toBe('2027-01-02');
});

test('a long trip is summed by week', () => {
  const days = buildDays(Array(50).fill('0.10'));

  const { bars } = buildSpendingSeries({ days, state: 'ended' });

  expect(bars.map(({ spentAUD }) => spentAUD.toFixed(2))).toEqual([
    ...Array(7).fill('0.70'),
    '0.10',
  ]);
});
