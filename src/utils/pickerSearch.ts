// The search of every currency and country picker.
import { getCountryName } from './countries';
import {
  WALLET_CURRENCY_FORMATS,
  getCurrencyCountryCode,
  getCurrencyName,
  listCurrencyCountryCodes,
  listIssuedCurrencies,
} from './currencies';
import { listKeywords, splitIntoWordParts } from './searchKeywords';

/** An ISO 4217 currency code or an ISO 3166-1 alpha-2 country code. */
export type CodeType = 'country' | 'currency';

interface SearchEntry {
  /** Its code and its whole names, without spaces. */
  names: string[];
  keywords: string[];
  /** Its destinations, and the keywords of countries that use a currency without issuing it. */
  secondaryKeywords: string[];
  /** Orders equal matches, lowest first, so that "pounds" and "Korea" find the usual ones. */
  priority: number;
}

/** Best first. */
const MATCH_KINDS = [
  'name',
  'keyword',
  'namePrefix',
  'secondaryKeyword',
  'keywordPrefix',
] as const;

type MatchKind = (typeof MATCH_KINDS)[number];

interface Match {
  code: string;
  kind: MatchKind;
  priority: number;
}

const STOP_WORDS = ['and', 'mount', 'mt', 'of', 'port', 'the'];
const WALLET_CURRENCIES = Object.keys(WALLET_CURRENCY_FORMATS);

function listCodesOfSymbol(text: string): string[] {
  return Object.entries(WALLET_CURRENCY_FORMATS)
    .filter(([, { symbol }]) => symbol === text.trim())
    .map(([currency]) => currency.toLowerCase());
}

function splitIntoWords(text: string): string[] {
  const words = splitIntoWordParts(text).map((parts) => parts.join(''));
  if (words.length === 0) {
    return listCodesOfSymbol(text);
  }
  const significantWords = words.filter((word) => !STOP_WORDS.includes(word));
  return significantWords.length > 0 ? significantWords : words;
}

function compactName(name: string): string {
  return splitIntoWords(name).join('');
}

function getPriority(currencies: string[]): number {
  const index = WALLET_CURRENCIES.findIndex((currency) =>
    currencies.includes(currency)
  );
  return index === -1 ? WALLET_CURRENCIES.length : index;
}

function buildCountryEntry(country: string): SearchEntry {
  const currencies = listIssuedCurrencies(country);
  return {
    names: [country, getCountryName(country)].map(compactName),
    keywords: listKeywords([`country:${country}`]),
    secondaryKeywords: listKeywords([
      `destination:${country}`,
      ...currencies.map((currency) => `currency:${currency}`),
    ]),
    priority: getPriority(currencies),
  };
}

function buildCurrencyEntry(currency: string): SearchEntry {
  const countries = listCurrencyCountryCodes(currency);
  return {
    names: [
      currency,
      getCurrencyName(currency),
      ...countries.map(getCountryName),
    ].map(compactName),
    keywords: listKeywords([
      `currency:${currency}`,
      `country:${getCurrencyCountryCode(currency)}`,
    ]),
    secondaryKeywords: listKeywords(
      countries.flatMap((code) => [`country:${code}`, `destination:${code}`])
    ),
    priority: getPriority([currency]),
  };
}

function findMatchKind(
  { names, keywords, secondaryKeywords }: SearchEntry,
  words: string[]
): MatchKind | undefined {
  const text = words.join('');
  const allKeywords = [...keywords, ...secondaryKeywords];
  const isMatchByKind: Record<MatchKind, boolean> = {
    name: names.includes(text),
    keyword: words.every((word) => keywords.includes(word)),
    namePrefix: names.some((name) => name.startsWith(text)),
    secondaryKeyword: words.every((word) => allKeywords.includes(word)),
    keywordPrefix: words.every((word) =>
      allKeywords.some((keyword) => keyword.startsWith(word))
    ),
  };
  return MATCH_KINDS.find((kind) => isMatchByKind[kind]);
}

function compareMatches(first: Match, second: Match): number {
  return (
    MATCH_KINDS.indexOf(first.kind) - MATCH_KINDS.indexOf(second.kind) ||
    first.priority - second.priority
  );
}

function listMatches(
  codeType: CodeType,
  codes: readonly string[],
  words: string[]
): Match[] {
  const buildEntry =
    codeType === 'country' ? buildCountryEntry : buildCurrencyEntry;
  return codes
    .flatMap((code) => {
      const entry = buildEntry(code);
      const kind = findMatchKind(entry, words);
      return kind ? { code, kind, priority: entry.priority } : [];
    })
    .sort(compareMatches);
}

export function isBlankSearch(searchText: string): boolean {
  return splitIntoWords(searchText).length === 0;
}

/** Returns the `items` whose code `searchText` names, best first. A blank search returns all. */
export function searchByCode<Item>(
  codeType: CodeType,
  items: readonly Item[],
  getCode: (item: Item) => string,
  searchText: string
): readonly Item[] {
  if (isBlankSearch(searchText)) {
    return items;
  }
  const itemsByCode = new Map(items.map((item) => [getCode(item), item]));
  const matches = listMatches(
    codeType,
    [...itemsByCode.keys()],
    splitIntoWords(searchText)
  );
  // "India" is a whole name, so it is not the start of "British Indian Ocean Territory".
  const hasNameMatch = matches[0]?.kind === 'name';
  return matches
    .filter(({ kind }) => !hasNameMatch || kind !== 'keywordPrefix')
    .flatMap(({ code }) => itemsByCode.get(code) ?? []);
}

/** Returns the best of `currencies`. `isPrefix` means that the user may still be typing another. */
export function findBestCurrency(
  currencies: readonly string[],
  searchText: string
): { currency: string; isPrefix: boolean } | undefined {
  const [match] = isBlankSearch(searchText)
    ? []
    : listMatches('currency', currencies, splitIntoWords(searchText));
  return (
    match && {
      currency: match.code,
      isPrefix: match.kind === 'namePrefix' || match.kind === 'keywordPrefix',
    }
  );
}
