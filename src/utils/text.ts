import { i18n } from '../i18n';

// Letters that Unicode does not decompose, and the apostrophe that phone keyboards type.
const CHARACTER_REPLACEMENTS: Record<string, string> = {
  'æ': 'ae',
  'đ': 'd',
  'ð': 'd',
  'ı': 'i',
  'ł': 'l',
  'ø': 'o',
  'œ': 'oe',
  'ß': 'ss',
  'ς': 'σ',
  '’': "'",
};

export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .normalize('NFC')
    .toLowerCase()
    .replace(/[^ -~]/g, (letter) => CHARACTER_REPLACEMENTS[letter] ?? letter)
    .trim();
}

/** Returns whether any of `candidates` contains `searchText`, ignoring case and accents. */
export function matchesSearchText(
  searchText: string,
  candidates: string[]
): boolean {
  const normalizedSearchText = normalizeSearchText(searchText);
  return candidates.some((candidate) =>
    normalizeSearchText(candidate).includes(normalizedSearchText)
  );
}

/** Returns the first letters of the first and last words of `name`. */
export function getInitials(name: string): string {
  const [firstWord = '', ...otherWords] = name.trim().split(/\s+/);
  return [firstWord, ...otherWords.slice(-1)]
    .map((word) => [...word][0])
    .join('')
    .toUpperCase();
}

export function extractDigits(text: string): string {
  return text.normalize('NFKC').replace(/\D/g, '');
}

/** Joins `items` as "a, b and c". Hermes has no list formatter. */
export function formatList(items: readonly string[]): string {
  const leadingItems = items.slice(0, -1).join(', ');
  const lastItem = items[items.length - 1] ?? '';
  return leadingItems ? i18n.t('list', { leadingItems, lastItem }) : lastItem;
}

/** Writes the digits of a card number in groups of four. */
export function groupCardDigits(digits: string): string {
  return digits.replace(/\d{4}(?=\d)/g, '$& ');
}
