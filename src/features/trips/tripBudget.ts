import Big from 'big.js';
import type { Schemas } from '../../api';
import type { ColorName } from '../../theme';
import { HOME_CURRENCY } from '../../utils/currencies';
import type { Amount } from '../../utils/money';
import type { Trip, TripDetail } from './types';

interface TripHeadline {
  kind: 'dailyAllowance' | 'overBudget' | 'spent';
  amount: Amount;
  currency: string;
  color?: ColorName;
  /** Set if `currency` is foreign. */
  amountAUD?: string;
  rateFreshness?: Schemas['RateFreshness'] | null;
}

/** Returns how far the trip is over its budget, or null if it is not. */
export function getOverspend({ remainingAUD }: Trip): Big | null {
  const remaining = Big(remainingAUD ?? 0);
  return remaining.lt(0) ? remaining.abs() : null;
}

/** Returns the one amount that best describes the trip now. */
export function getTripHeadline(trip: TripDetail): TripHeadline {
  const overspend = getOverspend(trip);
  if (overspend !== null) {
    return {
      kind: 'overBudget',
      amount: overspend,
      currency: HOME_CURRENCY,
      color: 'warning',
    };
  }
  if (trip.dailyAllowance === null) {
    return { kind: 'spent', amount: trip.spentAUD, currency: HOME_CURRENCY };
  }
  const { localAmount, localCurrency, amountAUD, rateFreshness } =
    trip.dailyAllowance;
  return {
    kind: 'dailyAllowance',
    amount: localAmount,
    currency: localCurrency,
    amountAUD: localCurrency === HOME_CURRENCY ? undefined : amountAUD,
    rateFreshness,
  };
}
