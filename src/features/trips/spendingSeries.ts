import Big from 'big.js';
import type { TripDetail } from './types';

// More daily bars than this would be too thin to read or touch.
const MAX_DAILY_BAR_COUNT = 45;
const DAYS_PER_WEEK = 7;

export interface SpendingBar {
  startDate: string;
  endDate: string;
  spentAUD: Big;
}

interface SpendingSeries {
  interval: 'day' | 'week';
  bars: SpendingBar[];
  highestBar: SpendingBar;
  /** The latest bar with spending during the trip, else the highest. */
  defaultBar: SpendingBar;
}

export function buildSpendingSeries({
  days,
  state,
}: Pick<TripDetail, 'days' | 'state'>): SpendingSeries {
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
  return { interval, bars, highestBar, defaultBar };
}
