import { STALE_TIMES_MS } from '../../../api';
import {
  HOME_CURRENCY,
  WALLET_CURRENCY_FORMATS,
  isWalletCurrency,
} from '../../../utils/currencies';
import { countDecimalPlaces } from '../../../utils/money';
import { useRates } from '../../rates';
import type { DraftCurrency } from '../expenseDraft';

const DEFAULT_DECIMAL_PLACES = 2;

/** Returns a function that describes a currency, with enough decimals for `savedAmount`. */
export function useCurrencyLookup() {
  const { data: rates } = useRates(STALE_TIMES_MS.hour);

  return (code: string, savedAmount = ''): DraftCurrency => {
    const rate = rates?.find(({ currency }) => currency === code);
    const { decimalPlaces = DEFAULT_DECIMAL_PLACES } =
      (isWalletCurrency(code) ? WALLET_CURRENCY_FORMATS[code] : rate) ?? {};
    return {
      code,
      // A card purchase can have more decimals than its wallet, as one in IDR does.
      decimalPlaces: Math.max(decimalPlaces, countDecimalPlaces(savedAmount)),
      unitsPerAUD: code === HOME_CURRENCY ? '1' : (rate?.unitsPerAUD ?? null),
      isRateFixed: false,
    };
  };
}
