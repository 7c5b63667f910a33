import Big from 'big.js';
import type { Schemas } from '../../api';
import { i18n } from '../../i18n';
import { formatShortDate } from '../../utils/dates';
import { formatDollars } from '../../utils/money';
import type { TripDetail } from './types';

const t = i18n.getFixedT(null, 'tripProgress', 'pace');

/** Returns what to say if the user's money covers less than their budget or their pace. */
export function listPaceWarnings({
  pace,
  days,
  dayNumber,
}: TripDetail): string[] {
  const warnings: string[] = [];
  if (pace?.todayBudget?.isAffordable === false) {
    warnings.push(
      t('unaffordable', { amount: formatDollars(pace.affordableDailyAUD) })
    );
  }
  if (pace?.runsOutOn) {
    const today = days.find((_, index) => index + 1 === dayNumber)?.date;
    warnings.push(
      pace.runsOutOn === today
        ? t('runsOutToday')
        : t('runsOut', { date: formatShortDate(pace.runsOutOn) })
    );
  }
  return warnings;
}

/** States the figures that a prediction is based on. */
export function describePace({
  availableAUD,
  cashAUD,
  dailyAverageAUD,
}: Schemas['TripPace']): string {
  const amount = formatDollars(availableAUD);
  const available = Big(cashAUD).gt(0)
    ? t('availableWithCash', { amount, cash: formatDollars(cashAUD) })
    : t('available', { amount });
  return Big(dailyAverageAUD).gt(0)
    ? `${available} ${t('average', { amount: formatDollars(dailyAverageAUD) })}`
    : available;
}
