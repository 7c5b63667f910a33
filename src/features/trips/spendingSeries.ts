import Big from 'big.js';
import type { TripDetail } from './types';

// More daily bars than this would be too thin to read or touch.
const MAX_DAILY_BAR_COUNT = 45;
const DAYS_PER_WEEK = 7;
// Each has a half that is a round amount too.
const AXIS_MULTIPLES = [1, 2, 3, 4, 5, 6, 8];
const MIN_AXIS_MAX_AUD = 10;

export interface SpendingBar {
  startDate: string;
  endDate: string;
  spentAUD: Big;
}

export interface SpendingSeries {
  interval: 'day' | 'week';
  bars: SpendingBar[];
  highestBar: SpendingBar;
  /** The latest bar with spending during the trip, else the highest. */
  defaultBar: SpendingBar;
  /** The budget of one bar. */
  budgetAUD: Big | null;
  /** A round amount that no bar exceeds, nor `budgetAUD`. */
  axisMaxAUD: Big;
}

function computeAxisMax(amounts: Big[]): Big {
  const largest = amounts.reduce(
    (max, amount) => (amount.gt(max) ? amount : max),
    Big(MIN_AXIS_MAX_AUD)
  );
  const magnitude = Big(10).pow(largest.e);
  const multiple = AXIS_MULTIPLES.find((candidate) =>
    magnitude.times(candidate).gte(largest)
  );
  return magnitude.times(multiple ?? 10);
}

export function buildSpendingSeries({
  days,
  state,
  dailyBudgetAUD,
}: Pick<TripDetail, 'dailyBudgetAUD' | 'days' | 'state'>): SpendingSeries {
  const interval = days.length > MAX_DAILY_BAR_COUNT ? 'week' : 'day';
  const daysPerBar = interval === 'week' ? DAYS_PER_WEEK : 1;

  const bars: SpendingBar[] = [];
  days.forEach(({ date, spentAUD }, dayIndex) => {
    const barIndex = Math.floor(dayIndex / daysPerBar);
    const bar = bars[barIndex];
    bars[barIndex] = {
      startDate: bar?.startDate ?? date,
      endDate: date,
      spentAUD: Big(spentAUD).plus(bar?.spentAUD ?? 0),
    };
  });

  const highestBar = bars.reduce((highest, bar) =>
    bar.spentAUD.gt(highest.spentAUD) ? bar : highest
  );
  const latestBar = bars.filter(({ spentAUD }) => spentAUD.gt(0)).pop();
  const defaultBar = state === 'active' && latestBar ? latestBar : highestBar;
  const budgetAUD = dailyBudgetAUD
    ? Big(dailyBudgetAUD).times(daysPerBar)
    : null;
  const axisMaxAUD = computeAxisMax([highestBar.spentAUD, budgetAUD ?? Big(0)]);
  return { interval, bars, highestBar, defaultBar, budgetAUD, axisMaxAUD };
}
