import countriesByCode from '../../assets/countries.json';
import { normalizeSearchText } from './text';

const countries: Record<string, { name: string; flagSvg: string }> =
  countriesByCode;

export function getCountryName(countryCode: string): string {
  return countries[countryCode]?.name ?? countryCode;
}

/** Avoids `localeCompare`, which on Hermes makes a platform call for each comparison. */
export function sortByCountryName(countryCodes: readonly string[]): string[] {
  return countryCodes
    .map((code) => ({ code, name: normalizeSearchText(getCountryName(code)) }))
    .sort((first, second) => (first.name < second.name ? -1 : 1))
    .map(({ code }) => code);
}

export function getFlagSvg(countryCode: string): string | undefined {
  return countries[countryCode]?.flagSvg;
}
