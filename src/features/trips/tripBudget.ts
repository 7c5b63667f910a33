import Big from 'big.js';
import type { Schemas } from '../../api';
import type { ColorName } from '../../theme';
import { HOME_CURRENCY } from '../../utils/currencies';
import type { Trip, TripDetail } from './types';

type HeadlineKind =
  | 'dailyAllowance'
  | 'leftToday'
  | 'overBudget'
  | 'overToday'
  | 'spent'
  | 'spentToday';

interface TripHeadline {
  kind: HeadlineKind;
  /** Never negative. */
  amount: string;
  currency: string;
  color?: ColorName;
  /** Set if `currency` is foreign. */
  amountAUD?: string;
  rateFreshness?: Schemas['RateFreshness'] | null;
}

/** Unlike `Big.abs`, keeps the trailing zeros that give a currency's decimal places. */
function removeSign(amount: string): string {
  return amount.replace(/^-/, '');
}

export function isOverBudget({ remainingAUD }: Trip): boolean {
  return Big(remainingAUD ?? 0).lt(0);
}

function buildLocalHeadline(
  kind: HeadlineKind,
  {
    amountAUD,
    localAmount,
    localCurrency,
    rateFreshness,
  }: Schemas['ConvertedAmount']
): TripHeadline {
  return {
    kind,
    amount: removeSign(localAmount),
    currency: localCurrency,
    amountAUD:
      localCurrency === HOME_CURRENCY ? undefined : removeSign(amountAUD),
    rateFreshness,
  };
}

function getTodayHeadline({
  todayBudget,
  spentToday,
}: Schemas['TripPace']): TripHeadline {
  if (todayBudget === null) {
    return buildLocalHeadline('spentToday', spentToday);
  }
  const { remaining } = todayBudget;
  return Big(remaining.amountAUD).lt(0)
    ? { ...buildLocalHeadline('overToday', remaining), color: 'warning' }
    : buildLocalHeadline('leftToday', remaining);
}

/** Returns the one amount that best describes the trip now. */
export function getTripHeadline(trip: TripDetail): TripHeadline {
  if (trip.remainingAUD !== null && isOverBudget(trip)) {
    return {
      kind: 'overBudget',
      amount: removeSign(trip.remainingAUD),
      currency: HOME_CURRENCY,
      color: 'warning',
    };
  }
  if (trip.pace !== null) {
    return getTodayHeadline(trip.pace);
  }
  return trip.dailyAllowance === null
    ? { kind: 'spent', amount: trip.spentAUD, currency: HOME_CURRENCY }
    : buildLocalHeadline('dailyAllowance', trip.dailyAllowance);
}

export function getUsedFraction({
  allowanceAUD,
  usedAUD,
}: Schemas['TodayBudget']): number {
  return Big(allowanceAUD).eq(0)
    ? 1
    : Big(usedAUD).div(allowanceAUD).toNumber();
}
