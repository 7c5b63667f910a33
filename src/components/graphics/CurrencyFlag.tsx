import { getCurrencyCountryCode } from '../../utils/currencies';
import { CountryFlag } from './CountryFlag';

interface CurrencyFlagProps {
  currency: string;
  size?: number;
}

export function CurrencyFlag({ currency, size }: CurrencyFlagProps) {
  return (
    <CountryFlag countryCode={getCurrencyCountryCode(currency)} size={size} />
  );
}
