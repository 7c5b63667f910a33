import Big from 'big.js';
import type { WalletCurrency } from '../api/types';
import { i18n } from '../i18n';
import type { common } from '../i18n/en';
import { WALLET_CURRENCY_FORMATS } from './currencies';
import {
  convertToBig,
  isThousandsOrDecimals,
  removeCurrencyMarks,
  splitNumber,
} from './numberText';
import type { AmountFormat } from './numberText';

type AmountErrorCode = keyof typeof common.amountErrors;

/** Either the amount as the API takes it, or why the text is not an amount. */
export type ParsedAmount =
  | { amount: string; errorCode?: undefined; errorMessage?: undefined }
  | { amount?: undefined; errorCode: AmountErrorCode; errorMessage: string };

const MAX_AMOUNT = Big(10).pow(12);
// Trailing zeros up to this length are accepted in any currency, as in "45000.00" rupiah.
const CENT_DIGIT_COUNT = 2;

/** Reads an amount in any `currency` as people type or paste it. */
export function parseDecimalAmount(
  text: string,
  currency: string,
  format: AmountFormat
): ParsedAmount {
  const { decimalPlaces } = format;
  const buildError = (errorCode: AmountErrorCode): ParsedAmount => ({
    errorCode,
    errorMessage: i18n.t(`amountErrors.${errorCode}`, {
      currency,
      decimalPlaces,
    }),
  });

  const numberText = removeCurrencyMarks(text);
  if (numberText === '') {
    return buildError('empty');
  }
  const parts = splitNumber(numberText, format);
  if (parts === null) {
    return buildError('invalid');
  }
  const hasExtraDigits =
    (parts.fraction?.length ?? 0) > Math.max(decimalPlaces, CENT_DIGIT_COUNT);
  if (hasExtraDigits && isThousandsOrDecimals(numberText)) {
    return buildError('ambiguous');
  }

  const value = convertToBig(parts);
  if (value.eq(0)) {
    return buildError('zero');
  }
  if (value.gte(MAX_AMOUNT)) {
    return buildError('tooLarge');
  }
  if (hasExtraDigits || !value.round(decimalPlaces).eq(value)) {
    return buildError(decimalPlaces === 0 ? 'noDecimals' : 'tooManyDecimals');
  }
  return { amount: value.toFixed(decimalPlaces) };
}

export function parseAmount(
  text: string,
  currency: WalletCurrency
): ParsedAmount {
  return parseDecimalAmount(text, currency, WALLET_CURRENCY_FORMATS[currency]);
}

/** Reads an exchange rate as a decimal string. Returns undefined unless it is above zero. */
export function parseRate(
  text: string,
  referenceRate: string | null
): string | undefined {
  const parts = splitNumber(text, { referenceRate });
  const rate = parts && convertToBig(parts);
  return rate?.gt(0) ? rate.toFixed() : undefined;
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
