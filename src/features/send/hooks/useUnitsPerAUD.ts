import type { WalletCurrency } from '../../../api';
import { HOME_CURRENCY } from '../../../utils/currencies';
import { useRates } from '../../rates';

/** The indicative rate of `currency`. Undefined until the rates load. */
export function useUnitsPerAUD(currency: WalletCurrency): string | undefined {
  const { data: rates } = useRates();
  return currency === HOME_CURRENCY
    ? '1'
    : rates?.find((rate) => rate.currency === currency)?.unitsPerAUD;
}
