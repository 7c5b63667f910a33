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
  /** Today's bar during the trip, else the highest. */
  defaultIndex: number;
}

export function buildSpendingSeries({
  days,
  dayNumber,
}: Pick<TripDetail, 'days' | 'dayNumber'>): SpendingSeries {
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
  const defaultIndex =
    dayNumber === null
      ? bars.indexOf(highestBar)
      : Math.floor((dayNumber - 1) / daysPerBar);
  return { interval, bars, highestBar, defaultIndex };
}
