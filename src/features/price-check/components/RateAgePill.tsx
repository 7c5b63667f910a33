import { Pill } from '../../../components';
import { useRates } from '../../rates';
import type { CurrencyRate } from '../../rates';
import { useRateAge } from '../../wallets';

interface RateAgePillProps {
  rate: CurrencyRate;
}

export function RateAgePill({ rate }: RateAgePillProps) {
  const { dataUpdatedAt } = useRates();
  // A rate in stored query format 1 has only `publishedAt`.
  const freshness = rate.rateFreshness ?? {
    ageSeconds: (dataUpdatedAt - Date.parse(rate.publishedAt)) / 1000,
    secondsUntilStale: 0,
    isMarketClosed: false,
  };
  const { label, isStale } = useRateAge([freshness], dataUpdatedAt);
  return <Pill color={isStale ? 'warning' : 'accent'} label={label} />;
}
