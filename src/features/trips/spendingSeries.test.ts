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

test.each([
  ['0', null, '10'],
  ['66', null, '80'],
  ['950.01', null, '1000'],
  ['66', '142.85', '200'],
])(
  'the axis for a bar of %s and a budget of %s ends at %s',
  (spentAUD, dailyBudgetAUD, expectedMax) => {
    const days = buildDays([spentAUD]);

    const series = buildSpendingSeries({
      days,
      state: 'active',
      dailyBudgetAUD,
    });

    expect(series.axisMaxAUD.toFixed()).toBe(expectedMax);
  }
);

test('the budget line of a weekly chart is that of seven days', () => {
  const days = buildDays(Array(50).fill('1'));

  const series = buildSpendingSeries({
    days,
    state: 'active',
    dailyBudgetAUD: '100.00',
  });

  expect(series.budgetAUD.toFixed()).toBe('700');
});
