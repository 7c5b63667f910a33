import Big from 'big.js';
import { formatRateValue } from '../../utils/money';
import { parseRate } from '../../utils/parseAmount';

export type ParsedTargetRate =
  | { rate: string; errorCode?: undefined }
  | { rate?: undefined; errorCode: 'invalid' | 'alreadyMet' };

export const SUGGESTED_PERCENTS = [1, 2, 5] as const;

/** Returns the rate `percent` above `currentRate`, as a decimal string. */
export function suggestRateText(currentRate: string, percent: number): string {
  return formatRateValue(
    Big(currentRate)
      .times(100 + percent)
      .div(100)
  ).replace(/,/g, '');
}

export function parseTargetRate(
  text: string,
  currentRate: string
): ParsedTargetRate {
  const rate = parseRate(text, currentRate);
  if (rate === undefined) {
    return { errorCode: 'invalid' };
  }
  return Big(rate).gt(currentRate) ? { rate } : { errorCode: 'alreadyMet' };
}

/** Returns how far `currentRate` must rise, such as "1.2", or null if it meets `targetRate`. */
export function formatPercentToTarget(
  currentRate: string,
  targetRate: string
): string | null {
  const percent = Big(targetRate).div(currentRate).minus(1).times(100);
  return percent.gt(0) ? percent.prec(2).toFixed() : null;
}
