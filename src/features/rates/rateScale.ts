import Big from 'big.js';

interface RateRange {
  minRate: string;
  maxRate: string;
}

/** `rates` must not be empty. */
export function getRateRange(rates: readonly string[]): RateRange {
  return {
    minRate: rates.reduce((min, rate) => (Big(rate).lt(min) ? rate : min)),
    maxRate: rates.reduce((max, rate) => (Big(rate).gt(max) ? rate : max)),
  };
}

/** Maps `minRate` to 0 and `maxRate` to 1. A rate that never changed maps to the middle. */
export function normalizeRate(
  rate: string,
  { minRate, maxRate }: RateRange
): number {
  const span = Big(maxRate).minus(minRate);
  return span.eq(0) ? 0.5 : Big(rate).minus(minRate).div(span).toNumber();
}
