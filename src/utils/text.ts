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

/** Capitalizes the first name if `legalName` is in one case, as on a passport. */
export function getFirstName(legalName: string): string {
  const [firstName = legalName] = legalName.split(' ');
  const isSingleCase = [
    legalName.toUpperCase(),
    legalName.toLowerCase(),
  ].includes(legalName);
  return isSingleCase
    ? firstName
        .toLowerCase()
        .replace(/(?:^|['’-])./g, (start) => start.toUpperCase())
    : firstName;
}

/** Converts full-width, Arabic and Persian digits and their separators to ASCII. */
export function normalizeDigits(text: string): string {
  return (
    text
      .normalize('NFKC')
      // Both ranges start at a multiple of 16.
      .replace(/[\u0660-\u0669\u06f0-\u06f9]/g, (digit) =>
        String(digit.charCodeAt(0) % 16)
      )
      .replace(/\u066b/g, '.')
      .replace(/\u066c/g, ',')
  );
}

export function extractDigits(text: string): string {
  return normalizeDigits(text).replace(/\D/g, '');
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
