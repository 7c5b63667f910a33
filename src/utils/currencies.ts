import currenciesByCode from '../../assets/currencies.json';
import type { WalletCurrency } from '../api/types';
import { i18n } from '../i18n';

interface CurrencyFormat {
  symbol: string;
  decimalPlaces: number;
}

export const HOME_CURRENCY = 'AUD';

export const WALLET_CURRENCY_FORMATS: Record<WalletCurrency, CurrencyFormat> = {
  AUD: { symbol: '$', decimalPlaces: 2 },
  USD: { symbol: 'US$', decimalPlaces: 2 },
  EUR: { symbol: '€', decimalPlaces: 2 },
  GBP: { symbol: '£', decimalPlaces: 2 },
  NZD: { symbol: 'NZ$', decimalPlaces: 2 },
  JPY: { symbol: '¥', decimalPlaces: 0 },
  SGD: { symbol: 'S$', decimalPlaces: 2 },
  THB: { symbol: '฿', decimalPlaces: 2 },
  IDR: { symbol: 'Rp', decimalPlaces: 0 },
  CAD: { symbol: 'C$', decimalPlaces: 2 },
  HKD: { symbol: 'HK$', decimalPlaces: 2 },
  CHF: { symbol: 'CHF\u00a0', decimalPlaces: 2 },
  CNY: { symbol: 'CN¥', decimalPlaces: 2 },
  KRW: { symbol: '₩', decimalPlaces: 0 },
  MYR: { symbol: 'RM', decimalPlaces: 2 },
  PHP: { symbol: '₱', decimalPlaces: 2 },
  INR: { symbol: '₹', decimalPlaces: 2 },
  VND: { symbol: '₫', decimalPlaces: 0 },
  FJD: { symbol: 'FJ$', decimalPlaces: 2 },
  AED: { symbol: 'AED\u00a0', decimalPlaces: 2 },
  ZAR: { symbol: 'R', decimalPlaces: 2 },
};

const currencies: Record<string, { name: string; countries: string[] }> =
  currenciesByCode;

/** Every currency that a card can pay in. */
export const CURRENCY_CODES = Object.keys(currencies);

export function isWalletCurrency(currency: string): currency is WalletCurrency {
  return Object.hasOwn(WALLET_CURRENCY_FORMATS, currency);
}

export function getCurrencyName(currency: string): string {
  return isWalletCurrency(currency)
    ? i18n.t(`${currency}.name`, { ns: 'currencies' })
    : (currencies[currency]?.name ?? currency);
}

/** An ISO 4217 code starts with the code of its issuing country, or with "EU". */
export function getCurrencyCountryCode(currency: string): string {
  return currency.slice(0, 2);
}

export function listCurrencyCountryCodes(currency: string): string[] {
  return currencies[currency]?.countries ?? [];
}

/** Returns the national currencies of `countryCode`, or the euro if it uses that. */
export function listIssuedCurrencies(countryCode: string): string[] {
  return CURRENCY_CODES.filter((currency) =>
    currency === 'EUR'
      ? listCurrencyCountryCodes(currency).includes(countryCode)
      : currency.startsWith(countryCode)
  );
}
