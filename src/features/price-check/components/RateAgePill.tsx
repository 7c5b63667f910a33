import { Pill } from '../../../components';
import { useRates } from '../../rates';
import type { CurrencyRate } from '../../rates';
import { useRateAge } from '../../wallets';

interface RateAgePillProps {
  rate: CurrencyRate;
}

export function RateAgePill({ rate }: RateAgePillProps) {
  const { dataUpdatedAt } = useRates();
  const { label, isStale } = useRateAge([rate.rateFreshness], dataUpdatedAt);
  return <Pill color={isStale ? 'warning' : 'accent'} label={label} />;
}
