import Big from 'big.js';
import { i18n } from '../../i18n';
import { formatDollars } from '../../utils/money';
import type { Amount } from '../../utils/money';
import { isOverBudget } from './tripBudget';
import { formatTripHeading, getSpendingCategoryName } from './tripLabels';
import type { TripDetail } from './types';

interface SummaryFigure {
  name: 'perDay' | 'underBudget' | 'overBudget' | 'budgetLeft' | 'cashback';
  amountAUD: Amount;
}

const t = i18n.getFixedT(null, 'tripProgress', 'summary');

export function getSummaryPhase({ state }: TripDetail): 'ended' | 'unfinished' {
  return state === 'ended' ? 'ended' : 'unfinished';
}

function getDailyCost({ costPerDayAUD, pace }: TripDetail): string | undefined {
  return costPerDayAUD ?? pace?.dailyAverageAUD;
}

function getBudgetFigureName(trip: TripDetail): SummaryFigure['name'] {
  if (isOverBudget(trip)) {
    return 'overBudget';
  }
  return trip.state === 'ended' ? 'underBudget' : 'budgetLeft';
}

/** Returns the figures under the total. Those that are zero are omitted. */
export function listSummaryFigures(trip: TripDetail): SummaryFigure[] {
  const figures: SummaryFigure[] = [
    { name: 'perDay', amountAUD: getDailyCost(trip) ?? '0' },
    {
      name: getBudgetFigureName(trip),
      amountAUD: Big(trip.remainingAUD ?? 0).abs(),
    },
    { name: 'cashback', amountAUD: trip.cashbackAUD },
  ];
  return figures.filter(({ amountAUD }) => Big(amountAUD).gt(0));
}

/** The text to share. It has no balance, budget, date, person, merchant or address. */
export function buildSummaryMessage(trip: TripDetail): string {
  const dailyCost = getDailyCost(trip);
  const lines = [
    formatTripHeading(trip),
    t(`message.totals.${getSummaryPhase(trip)}`, {
      amount: formatDollars(trip.spentAUD),
    }),
    dailyCost && t('message.perDay', { amount: formatDollars(dailyCost) }),
    ...trip.categories.map(({ category, spentAUD, percent }) =>
      t('message.category', {
        name: getSpendingCategoryName(category),
        amount: formatDollars(spentAUD),
        percent,
      })
    ),
    t('message.footer'),
  ];
  return lines.filter(Boolean).join('\n');
}
