import { getCountryName } from '../../utils/countries';
import { isWalletCurrency } from '../../utils/currencies';
import { buildCurrencyMatcher } from '../../utils/searchKeywords';
import { matchesSearchText } from '../../utils/text';
import type { CurrencyRate } from './types';

export type CurrencyOption = Pick<
  CurrencyRate,
  'countries' | 'currency' | 'name'
>;

/** Returns `options` with `selectedCurrency` first, then the other wallet currencies. */
export function sortByRelevance(
  options: readonly CurrencyOption[],
  selectedCurrency: string
): CurrencyOption[] {
  const selectedOptions = options.filter(
    ({ currency }) => currency === selectedCurrency
  );
  const walletOptions = options.filter(({ currency }) =>
    isWalletCurrency(currency)
  );
  return [...new Set([...selectedOptions, ...walletOptions, ...options])];
}

/** Returns the matches by keyword, then by part of the code or name, then by part of a country. */
export function searchCurrencies(
  options: readonly CurrencyOption[],
  searchText: string
): CurrencyOption[] {
  const matchesKeywords = buildCurrencyMatcher(searchText);
  const keywordMatches = options.filter(({ currency, countries }) =>
    matchesKeywords(currency, countries)
  );
  const nameMatches = options.filter(({ currency, name }) =>
    matchesSearchText(searchText, [currency, name])
  );
  const countryMatches = options.filter(({ countries }) =>
    matchesSearchText(searchText, countries.map(getCountryName))
  );
  return [...new Set([...keywordMatches, ...nameMatches, ...countryMatches])];
}
