import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../api';
import { useHasPassed, useMinutesSince } from '../../../hooks';

export type RateFreshness = Schemas['RateFreshness'];

interface RateAge {
  label: string;
  isStale: boolean;
  isMarketClosed: boolean;
}

const MINUTES_PER_HOUR = 60;
const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;

function convertToLargestUnit(minuteCount: number) {
  if (minuteCount >= MINUTES_PER_DAY) {
    return ['days', Math.floor(minuteCount / MINUTES_PER_DAY)] as const;
  }
  if (minuteCount >= MINUTES_PER_HOUR) {
    return ['hours', Math.floor(minuteCount / MINUTES_PER_HOUR)] as const;
  }
  return ['minutes', minuteCount] as const;
}

/**
 * Describes the oldest of the rates in one response. They keep ageing from `receivedAtMs`, so a
 * stored response goes stale without a connection.
 */
export function useRateAge(
  freshnessList: readonly RateFreshness[],
  receivedAtMs: number
): RateAge {
  const { t } = useTranslation('wallets');
  const ageSeconds = Math.max(...freshnessList.map((item) => item.ageSeconds));
  const secondsUntilStale = Math.min(
    ...freshnessList.map((item) => item.secondsUntilStale)
  );
  const ageMinutes = useMinutesSince(receivedAtMs - ageSeconds * 1000);
  const hasExpired = useHasPassed(receivedAtMs + secondsUntilStale * 1000);

  const isStale = secondsUntilStale === 0 || hasExpired;
  // The market can have opened since a stale response.
  const isMarketClosed =
    !isStale && freshnessList.some((item) => item.isMarketClosed);
  const [unit, count] = convertToLargestUnit(ageMinutes);
  const age = count === 0 ? t('rateAge.now') : t(`rateAge.${unit}`, { count });

  return {
    label: t(isMarketClosed ? 'rateAge.closed' : 'rateAge.open', { age }),
    isStale,
    isMarketClosed,
  };
}
