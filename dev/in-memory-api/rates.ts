import Big from 'big.js';
import type { WalletCurrency } from '../../src/api';
import { WALLET_CURRENCY_FORMATS } from '../../src/utils/currencies';

const UNITS_PER_AUD: Partial<Record<WalletCurrency, string>> = {
  EUR: '0.6',
  JPY: '100',
  USD: '0.7',
};

export function getFixedRate(
  fromCurrency: WalletCurrency,
  toCurrency: WalletCurrency
): Big {
  return Big(UNITS_PER_AUD[toCurrency] ?? '1').div(
    UNITS_PER_AUD[fromCurrency] ?? '1'
  );
}

export function convertAmount(
  amount: string,
  fromCurrency: WalletCurrency,
  toCurrency: WalletCurrency
): string {
  const { decimalPlaces } = WALLET_CURRENCY_FORMATS[toCurrency];
  return getFixedRate(fromCurrency, toCurrency)
    .times(amount)
    .toFixed(decimalPlaces);
}
