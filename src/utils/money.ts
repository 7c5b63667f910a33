// Amounts are decimal strings or Big values. Intl.NumberFormat would convert them to doubles.
import Big from 'big.js';
import type { WalletCurrency } from '../api/types';
import { i18n } from '../i18n';
import {
  HOME_CURRENCY,
  WALLET_CURRENCY_FORMATS,
  isWalletCurrency,
} from './currencies';

export type Amount = string | Big;

const MINUS_SIGN = '−';
const RATE_SIGNIFICANT_DIGITS = 5;

export function countDecimalPlaces(decimalText: string): number {
  return decimalText.split('.')[1]?.length ?? 0;
}

export function groupThousands(decimalText: string): string {
  return decimalText.replace(/^[1-9]\d*/, (digits) =>
    digits.replace(/\B(?=(\d{3})+$)/g, ',')
  );
}

export function roundDownToMinorUnit(
  amount: Amount,
  currency: WalletCurrency
): Big {
  const { decimalPlaces } = WALLET_CURRENCY_FORMATS[currency];
  return Big(amount).round(decimalPlaces, Big.roundDown);
}

/** Formats the absolute value of `amount` with no symbol, such as "1,240.50". It never rounds. */
export function formatAmount(amount: Amount, currency: string): string {
  const size = Big(amount).abs();
  // The server sends other currencies with their own number of decimals.
  const currencyDecimalPlaces = isWalletCurrency(currency)
    ? WALLET_CURRENCY_FORMATS[currency].decimalPlaces
    : countDecimalPlaces(amount.toString());
  const decimalPlaces = Math.max(
    currencyDecimalPlaces,
    countDecimalPlaces(size.toFixed())
  );
  return groupThousands(size.toFixed(decimalPlaces));
}

/** Formats `amount` as "$1,240.50", "−€40.00" or "KWD 1.250". */
export function formatMoney(amount: Amount, currency: string): string {
  const sign = Big(amount).lt(0) ? MINUS_SIGN : '';
  const symbol = isWalletCurrency(currency)
    ? WALLET_CURRENCY_FORMATS[currency].symbol
    : `${currency}\u00a0`;
  return sign + symbol + formatAmount(amount, currency);
}

/** Formats an AUD amount with cents only if it has any, such as "$10,000". */
export function formatDollars(amount: Amount): string {
  return formatMoney(amount, HOME_CURRENCY).replace(/\.00$/, '');
}

/** Formats `amount` with a plus sign if it is above zero. */
export function formatSignedMoney(amount: Amount, currency: string): string {
  return (Big(amount).gt(0) ? '+' : '') + formatMoney(amount, currency);
}

/** Formats `amount` for a screen reader, such as "minus 40.00 euros". */
export function formatSpokenMoney(amount: Amount, currency: string): string {
  const unit = isWalletCurrency(currency)
    ? i18n.t(`${currency}.plural`, { ns: 'currencies' })
    : currency;
  const money = `${formatAmount(amount, currency)} ${unit}`;
  return Big(amount).lt(0) ? i18n.t('spokenMoney.negative', { money }) : money;
}

/** Formats a rate to five significant digits, such as "0.60606". */
export function formatRateValue(rate: Amount): string {
  const roundedRate = Big(rate).prec(RATE_SIGNIFICANT_DIGITS);
  const decimalPlaces = Math.max(
    0,
    RATE_SIGNIFICANT_DIGITS - 1 - roundedRate.e
  );
  return groupThousands(roundedRate.toFixed(decimalPlaces));
}

/** Formats a rate as "1 AUD = 0.60606 EUR". */
export function formatRate(
  rate: Amount,
  fromCurrency: string,
  toCurrency: string
): string {
  return `1 ${fromCurrency} = ${formatRateValue(rate)} ${toCurrency}`;
}
