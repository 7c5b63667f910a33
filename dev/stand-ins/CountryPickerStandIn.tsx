import { CountrySheet } from '../../src/components';
import type { CountryPickerProps } from '../../src/services';
import {
  CURRENCY_CODES,
  listCurrencyCountryCodes,
} from '../../src/utils/currencies';

const COUNTRY_CODES = [
  ...new Set(CURRENCY_CODES.flatMap(listCurrencyCountryCodes)),
];

export function CountryPickerStandIn(props: CountryPickerProps) {
  return <CountrySheet {...props} countryCodes={COUNTRY_CODES} />;
}
