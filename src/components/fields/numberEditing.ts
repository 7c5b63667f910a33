// A number input has two texts. Its value has the user's own separators, so "12,5" can still
// become 12.50 or 12,500. Its shown text is what the value means now, in the app's notation.
// A comma in the shown text is therefore never passed to the parser as a typed one.
import { groupThousands } from '../../utils/money';
import { normalizeNumber, splitNumber } from '../../utils/numberText';
import type { NumberFormat } from '../../utils/numberText';
import {
  buildCaret,
  findChangeAtSelection,
  findSmallestChange,
} from './textChange';
import type { Selection, TextChange } from './textChange';

export interface NumberInputState {
  value: string;
  /** In the shown text. Defaults to a caret at its end. */
  selection?: Selection;
  /** The last edit's text before regrouping. A phone keeps it if another key arrives first. */
  nativeText?: string;
  nativeCaretIndex?: number;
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

/** Returns the first index of `shownText` that has at most `count` non-commas after it. */
function findCaretIndex(shownText: string, count: number): number {
  let index = 0;
  while (removeCommas(shownText.slice(index)).length > count) {
    index += 1;
  }
  return index;
}

function appendKey(value: string, key: string, format: NumberFormat): string {
  // A digit after a complete group, as in "1,250" then "0", extends the whole number.
  const extendsWholeNumber =
    splitNumber(key, format)?.whole &&
    splitNumber(value, format)?.fraction === undefined;
  return (extendsWholeNumber ? normalizeNumber(value, format) : value) + key;
}

/** Returns the change of one key in `nativeText`, unless one of its commas can be a typed one. */
function findNativeChange(
  { value, nativeText = '', nativeCaretIndex = 0 }: NumberInputState,
  newText: string
): TextChange | null {
  const caret = buildCaret(nativeCaretIndex);
  const change = findChangeAtSelection(nativeText, newText, caret);
  return nativeText && !(change?.suffix && value.includes(',')) ? change : null;
}

/** Returns the new value, and the part of `newText` that follows the caret. */
function computeValue(
  state: NumberInputState,
  newText: string,
  format: NumberFormat
): { value: string; suffix: string } {
  const { value, selection } = state;
  const shownText = formatTypedNumber(value, format);
  const locatedChange =
    findChangeAtSelection(shownText, newText, selection) ??
    findNativeChange(state, newText) ??
    findChangeAtSelection(shownText, newText);
  const { prefix, insertedText, suffix } =
    locatedChange ?? findSmallestChange(shownText, newText);

  // With no known selection, replaced text can be a whole number that shares a prefix by chance.
  const hasUnlocatedDeletion =
    !locatedChange && prefix.length + suffix.length < shownText.length;
  const isPastedNumber =
    insertedText.length > 1 &&
    (hasUnlocatedDeletion || /\D/.test(insertedText));
  if (isPastedNumber) {
    return {
      value: normalizeNumber(newText, format),
      suffix: hasUnlocatedDeletion ? '' : suffix,
    };
  }
  const hasSelectedText = selection && selection.start < selection.end;
  if (locatedChange && !hasSelectedText && prefix && !suffix) {
    return {
      value: insertedText
        ? appendKey(value, insertedText, format)
        : value.slice(0, -1),
      suffix,
    };
  }
  return {
    value:
      splitNumber(value, format) === null
        ? newText
        : removeCommas(prefix) + insertedText + removeCommas(suffix),
    suffix,
  };
}

/** Returns the state after the text input reports `newText`. */
export function applyTextChange(
  state: NumberInputState,
  newText: string,
  format: NumberFormat
): NumberInputState {
  const { value, suffix } = computeValue(state, newText, format);
  const caretIndex = findCaretIndex(
    formatTypedNumber(value, format),
    removeCommas(suffix).length
  );
  return {
    value,
    selection: suffix ? buildCaret(caretIndex) : undefined,
    nativeText: newText,
    nativeCaretIndex: newText.length - suffix.length,
  };
}
