import Big from 'big.js';
import type { WalletCurrency } from '../api/types';
import { i18n } from '../i18n';
import type { common } from '../i18n/en';
import { WALLET_CURRENCY_FORMATS } from './currencies';

type AmountErrorCode = keyof typeof common.amountErrors;

/** Either the amount as the API takes it, or why the text is not an amount. */
export type ParsedAmount =
  | { amount: string; errorCode?: undefined; errorMessage?: undefined }
  | { amount?: undefined; errorCode: AmountErrorCode; errorMessage: string };

const MAX_AMOUNT = Big(10).pow(12);
const CURRENCY_MARK = '(?:[A-Z]{0,2}[$€£¥฿₩₱₹₫円]|[A-Z]{3}|Rp|RM|R)';
const LEADING_CURRENCY_MARKS = new RegExp(`^(?:${CURRENCY_MARK}\\s*){1,2}`);
const TRAILING_CURRENCY_MARK = new RegExp(`\\s*${CURRENCY_MARK}$`);

// "1,250,000.50", "1.250,50", "1 250" and the Indian "1,25,000".
const GROUPED_NUMBER =
  /^([1-9]\d{0,2}([,. '’])(?:\d{2,3}\2)*\d{3})(?:(?!\2)[.,](\d*))?$/;
const UNGROUPED_NUMBER = /^(\d*)(?:[.,](\d*))?$/;
const THOUSANDS_OR_DECIMALS = /^[1-9]\d{0,2}[.,]\d{3}$/;

function readNumber(text: string): Big | null {
  const [, groupedDigits, , groupedFraction] = GROUPED_NUMBER.exec(text) ?? [];
  if (groupedDigits !== undefined) {
    return Big(`${groupedDigits.replace(/\D/g, '')}.${groupedFraction || 0}`);
  }
  const [, digits, fraction] = UNGROUPED_NUMBER.exec(text) ?? [];
  return digits === undefined ? null : Big(`${digits || 0}.${fraction || 0}`);
}

/** Reads an amount in any `currency` as people type or paste it. */
export function parseDecimalAmount(
  text: string,
  currency: string,
  decimalPlaces: number
): ParsedAmount {
  const buildError = (errorCode: AmountErrorCode): ParsedAmount => ({
    errorCode,
    errorMessage: i18n.t(`amountErrors.${errorCode}`, {
      currency,
      decimalPlaces,
    }),
  });

  const numberText = text
    .normalize('NFKC')
    .trim()
    .replace(LEADING_CURRENCY_MARKS, '')
    .replace(TRAILING_CURRENCY_MARK, '');
  if (numberText === '') {
    return buildError('empty');
  }

  // In "1.250" the separator marks thousands for yen and decimals for dinars. For a currency
  // with two decimals, either is as likely as a typing slip. "1,250" is how the app prints it.
  const hasThreeDigitSuffix = THOUSANDS_OR_DECIMALS.test(numberText);
  if (hasThreeDigitSuffix && decimalPlaces === 2 && numberText.includes('.')) {
    return buildError('ambiguous');
  }
  const value =
    hasThreeDigitSuffix && decimalPlaces === 3
      ? Big(numberText.replace(',', '.'))
      : readNumber(numberText);

  if (value === null) {
    return buildError('invalid');
  }
  if (value.eq(0)) {
    return buildError('zero');
  }
  if (value.gte(MAX_AMOUNT)) {
    return buildError('tooLarge');
  }
  if (!value.round(decimalPlaces).eq(value)) {
    return buildError(decimalPlaces === 0 ? 'noDecimals' : 'tooManyDecimals');
  }
  return { amount: value.toFixed(decimalPlaces) };
}

export function parseAmount(
  text: string,
  currency: WalletCurrency
): ParsedAmount {
  return parseDecimalAmount(
    text,
    currency,
    WALLET_CURRENCY_FORMATS[currency].decimalPlaces
  );
}

/** Returns the error to show while the user types, or undefined for an empty or zero amount. */
export function getTypingError({
  errorCode,
  errorMessage,
}: ParsedAmount): string | undefined {
  return errorCode === 'empty' || errorCode === 'zero'
    ? undefined
    : errorMessage;
}
