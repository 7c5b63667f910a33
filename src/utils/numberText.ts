// Reads numbers as people type or paste them, in any common notation.
import Big from 'big.js';
import { normalizeDigits } from './text';

export interface AmountFormat {
  decimalPlaces: number;
  /** True for a price tag, which moves no money. */
  isPrice?: boolean;
}

interface RateFormat {
  /** The known rate of the pair, or null if there is none. */
  referenceRate: string | null;
}

/** What a field contains. It decides whether "1,250" and "1.250" are thousands or decimals. */
export type NumberFormat = AmountFormat | RateFormat;

export interface NumberParts {
  /** The digits before the decimal mark. */
  whole: string;
  /** The digits after the decimal mark, or undefined if there is no mark. */
  fraction: string | undefined;
}

const CURRENCY_MARK = '(?:[A-Z]{0,2}[$€£¥฿₩₱₹₫円]|[A-Z]{3}|Rp|RM|R)';
const LEADING_CURRENCY_MARKS = new RegExp(`^(?:${CURRENCY_MARK}\\s*){1,2}`);
const TRAILING_CURRENCY_MARK = new RegExp(`\\s*${CURRENCY_MARK}$`);

// "1,250,000.50", "1.250,50", "1 250" and the Indian "1,25,000". A keypad has one separator
// key, so that key also marks up to two decimals, as in "1,250,50".
const GROUPED_NUMBER =
  /^([1-9]\d{0,2}([,. '’])(?:\d{2,3}\2)*\d{3})((?!\2)[.,]\d*|[.,]\d{0,2})?$/;
const UNGROUPED_NUMBER = /^(\d*)(?:[.,](\d*))?$/;
const THOUSANDS_OR_DECIMALS = /^[1-9]\d{0,2}[.,]\d{3}$/;

// The two readings differ by a factor of 1,000, so its square root is their midpoint.
const READING_MIDPOINT_FACTOR = Math.sqrt(1000);

/** Returns `text` in ASCII digits, with no currency symbol or code. */
export function removeCurrencyMarks(text: string): string {
  return normalizeDigits(text)
    .trim()
    .replace(LEADING_CURRENCY_MARKS, '')
    .replace(TRAILING_CURRENCY_MARK, '');
}

/** Returns whether `numberText` has one separator, followed by three digits. */
export function isThousandsOrDecimals(numberText: string): boolean {
  return THOUSANDS_OR_DECIMALS.test(numberText);
}

function isThousands(numberText: string, format: NumberFormat): boolean {
  if ('referenceRate' in format) {
    return Big(numberText.replace(',', '.'))
      .times(READING_MIDPOINT_FACTOR)
      .lt(format.referenceRate ?? 0);
  }
  const { decimalPlaces, isPrice = false } = format;
  if (decimalPlaces >= 3) {
    return false;
  }
  // With cents, "1.250" is as likely to be a typing slip. "1,250" is how the app prints it.
  return decimalPlaces === 0 || isPrice || numberText.includes(',');
}

/** Returns null if `text` is empty or not a number. */
export function splitNumber(
  text: string,
  format: NumberFormat
): NumberParts | null {
  const numberText = removeCurrencyMarks(text);
  const [, groupedDigits, , decimals] = GROUPED_NUMBER.exec(numberText) ?? [];
  if (
    groupedDigits !== undefined &&
    (!isThousandsOrDecimals(numberText) || isThousands(numberText, format))
  ) {
    return {
      whole: groupedDigits.replace(/\D/g, ''),
      fraction: decimals?.slice(1),
    };
  }
  const [match, whole = '', fraction] = UNGROUPED_NUMBER.exec(numberText) ?? [];
  return match ? { whole, fraction } : null;
}

/** Returns `text` with no group separators and a decimal point, or as is if it is no number. */
export function normalizeNumber(text: string, format: NumberFormat): string {
  const parts = splitNumber(text, format);
  if (parts === null) {
    return text;
  }
  const { whole, fraction } = parts;
  return fraction === undefined ? whole : `${whole}.${fraction}`;
}

export function convertToBig({ whole, fraction }: NumberParts): Big {
  return Big(`${whole || 0}.${fraction || 0}`);
}
