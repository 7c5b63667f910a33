import { isThousandsOrDecimals } from '../../utils/numberText';

export const KEYPAD_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
  ['.', '0', 'delete'],
] as const;

export type KeypadKey = (typeof KEYPAD_ROWS)[number][number];

// Up to six digits, which always fit the screen, and up to two decimals.
const PARTIAL_AMOUNT = /^\d{1,6}(?:\.\d{0,2})?$/;

/** Returns `amountText` after a press of `key`. An empty amount is "0". */
export function applyKeyPress(amountText: string, key: KeypadKey): string {
  if (key === 'delete') {
    return amountText.slice(0, -1) || '0';
  }
  const nextText = amountText === '0' && key !== '.' ? key : amountText + key;
  // Ignoring the last key of "1.250" would load 1.25, so the parser gets to reject it.
  return PARTIAL_AMOUNT.test(nextText) || isThousandsOrDecimals(nextText)
    ? nextText
    : amountText;
}
