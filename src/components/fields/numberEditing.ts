// A number input has two texts. Its value has the user's own separators, so "12,5" can still
// become 12.50 or 12,500. Its shown text is what the value means now, in the app's notation.
// A comma in the shown text is therefore never passed to the parser as a typed one.
import { groupThousands } from '../../utils/money';
import { splitNumber } from '../../utils/numberText';
import type { NumberFormat } from '../../utils/numberText';

export interface NumberEdit {
  value: string;
  /** The caret's index in the new shown text, or undefined if it is at the end. */
  caretIndex?: number;
}

/** Returns `value` with no group separators and a decimal point, or as is if it is no number. */
function normalizeNumber(value: string, format: NumberFormat): string {
  const parts = splitNumber(value, format);
  if (parts === null) {
    return value;
  }
  const { whole, fraction } = parts;
  return fraction === undefined ? whole : `${whole}.${fraction}`;
}

/** Returns the shown text of `value`, such as "1,250.5" for "1250,5". */
export function formatTypedNumber(value: string, format: NumberFormat): string {
  return splitNumber(value, format) === null
    ? value
    : groupThousands(normalizeNumber(value, format));
}

function removeCommas(text: string): string {
  return text.replace(/,/g, '');
}

/** Splits `newText` around the one range in which it differs from `oldText`. */
function findChange(oldText: string, newText: string) {
  const maxSharedLength = Math.min(oldText.length, newText.length);
  let prefixLength = 0;
  while (
    prefixLength < maxSharedLength &&
    oldText[prefixLength] === newText[prefixLength]
  ) {
    prefixLength += 1;
  }
  let suffix = newText.slice(newText.length - maxSharedLength + prefixLength);
  while (!oldText.endsWith(suffix)) {
    suffix = suffix.slice(1);
  }
  return {
    prefix: newText.slice(0, prefixLength),
    insertedText: newText.slice(prefixLength, newText.length - suffix.length),
    suffix,
    hasDeletion: prefixLength + suffix.length < oldText.length,
  };
}

/** Returns `value` after one key press at the end of `oldText`, or null for any other change. */
export function applyKeyAtEnd(
  value: string,
  oldText: string,
  newText: string,
  format: NumberFormat
): NumberEdit | null {
  if (oldText === '' || newText === '') {
    return null;
  }
  if (newText === oldText.slice(0, -1)) {
    return { value: value.slice(0, -1) };
  }
  if (newText.slice(0, -1) !== oldText) {
    return null;
  }
  const key = newText.slice(-1);
  // A digit after a complete group, as in "1,250" then "0", extends the whole number.
  const extendsWholeNumber =
    splitNumber(key, format)?.whole &&
    splitNumber(value, format)?.fraction === undefined;
  return {
    value: (extendsWholeNumber ? normalizeNumber(value, format) : value) + key,
  };
}

/** Returns the first index of `shownText` that has at most `count` non-commas after it. */
function findCaretIndex(shownText: string, count: number): number {
  let index = 0;
  while (removeCommas(shownText.slice(index)).length > count) {
    index += 1;
  }
  return index;
}

/** Returns `value` after a paste or an inner edit changed its shown text to `newText`. */
export function applyRangeEdit(
  value: string,
  newText: string,
  format: NumberFormat
): NumberEdit {
  const shownText = formatTypedNumber(value, format);
  const { prefix, insertedText, suffix, hasDeletion } = findChange(
    shownText,
    newText
  );
  const isPastedNumber =
    insertedText.length > 1 && (hasDeletion || /\D/.test(insertedText));
  if (isPastedNumber) {
    return { value: normalizeNumber(newText, format) };
  }
  if (splitNumber(value, format) === null) {
    return { value: newText };
  }
  const trailingText = removeCommas(suffix);
  const newValue = removeCommas(prefix) + insertedText + trailingText;
  return {
    value: newValue,
    caretIndex: suffix
      ? findCaretIndex(formatTypedNumber(newValue, format), trailingText.length)
      : undefined,
  };
}
