import keywords from '../../assets/search-keywords.json';
import { normalizeSearchText } from './text';

const MIN_PREFIX_LENGTH = 4;
// Punctuation, currency signs and other symbols, except a point between two digits.
const PUNCTUATION_PATTERN =
  /[!-\-/:-@[-`{-~\u00a1-\u00bf\u0e3f\u2010-\u22ff\u3001-\u3003\u3008-\u301f\u30fb]|(?<!\d)\.|\.(?!\d)/;

const KEYS_BY_KEYWORD = new Map<string, string[]>(Object.entries(keywords));
const KEYWORDS_BY_KEY = new Map<string, string[]>();
for (const [keyword, keys] of KEYS_BY_KEYWORD) {
  for (const key of keys) {
    KEYWORDS_BY_KEY.set(key, [...(KEYWORDS_BY_KEY.get(key) ?? []), keyword]);
  }
}

/** Converts "Joe's 7-Eleven €49,90" to [["joes"], ["7", "eleven"], ["49.90"]]. */
export function splitIntoWordParts(text: string): string[][] {
  return normalizeSearchText(text)
    .replace(/'/g, '')
    .replace(/(\d),(?=\d)/g, '$1.')
    .split(/\s+/)
    .map((word) => word.split(PUNCTUATION_PATTERN).filter(Boolean))
    .filter((parts) => parts.length > 0);
}

/** Returns keys such as "country:GB" for the keyword `word`, or else for those that it starts. */
export function listKeywordKeys(word: string): string[] {
  const keys = KEYS_BY_KEYWORD.get(word);
  if (keys || word.length < MIN_PREFIX_LENGTH) {
    return keys ?? [];
  }
  return [...KEYS_BY_KEYWORD].flatMap(([keyword, keywordKeys]) =>
    keyword.startsWith(word) ? keywordKeys : []
  );
}

/** Returns the keywords of `keys`, such as "uk" and "britain" for "country:GB". */
export function listKeywords(keys: readonly string[]): string[] {
  return keys.flatMap((key) => KEYWORDS_BY_KEY.get(key) ?? []);
}
