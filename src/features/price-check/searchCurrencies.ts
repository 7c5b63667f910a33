import { getCountryName } from '../../utils/countries';
import { isWalletCurrency } from '../../utils/currencies';
import { matchesSearchText } from '../../utils/text';
import type { CurrencyRate } from '../rates';

/** Returns `rates` with `selectedCurrency` first, then the other wallet currencies. */
export function sortByRelevance(
  rates: readonly CurrencyRate[],
  selectedCurrency: string
): CurrencyRate[] {
  const selectedRates = rates.filter(
    ({ currency }) => currency === selectedCurrency
  );
  const walletRates = rates.filter(({ currency }) =>
    isWalletCurrency(currency)
  );
  return [...new Set([...selectedRates, ...walletRates, ...rates])];
}

/** Returns the matches by code or name, followed by those that match only by country. */
export function searchCurrencies(
  rates: readonly CurrencyRate[],
  searchText: string
): CurrencyRate[] {
  const nameMatches = rates.filter(({ currency, name }) =>
    matchesSearchText(searchText, [currency, name])
  );
  const countryMatches = rates.filter(({ countries }) =>
    matchesSearchText(searchText, countries.map(getCountryName))
  );
  return [...new Set([...nameMatches, ...countryMatches])];
}
