import Big from 'big.js';
import { formatRateValue } from '../../utils/money';

export type ParsedTargetRate =
  | { rate: string; errorCode?: undefined }
  | { rate?: undefined; errorCode: 'invalid' | 'alreadyMet' };

export const SUGGESTED_PERCENTS = [1, 2, 5] as const;

const DECIMAL_NUMBER = /^(\d+\.?\d*|\.\d+)$/;

/** Returns the rate `percent` above `currentRate`, as the input shows it. */
export function suggestRateText(currentRate: string, percent: number): string {
  return formatRateValue(
    Big(currentRate)
      .times(100 + percent)
      .div(100)
  );
}

/**
 * Reads a typed rate. A comma marks decimals in "0,625" and thousands in "12,800", so it takes
 * the smaller reading that is above `currentRate`.
 */
export function parseTargetRate(
  text: string,
  currentRate: string
): ParsedTargetRate {
  const numberText = text.normalize('NFKC').trim();
  const candidateRates = [
    numberText.replace(',', '.'),
    numberText.replace(/,/g, ''),
  ]
    .filter((candidate) => DECIMAL_NUMBER.test(candidate))
    .map((candidate) => Big(candidate));
  if (candidateRates.length === 0) {
    return { errorCode: 'invalid' };
  }
  const rate = candidateRates.find((candidate) => candidate.gt(currentRate));
  return rate ? { rate: rate.toFixed() } : { errorCode: 'alreadyMet' };
}

/** Returns how far `currentRate` must rise, such as "1.2", or null if it meets `targetRate`. */
export function formatPercentToTarget(
  currentRate: string,
  targetRate: string
): string | null {
  const percent = Big(targetRate).div(currentRate).minus(1).times(100);
  return percent.gt(0) ? percent.prec(2).toFixed() : null;
}
