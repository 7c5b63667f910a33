import countriesByCode from '../../assets/countries.json';

const countries: Record<string, { name: string; flagSvg: string }> =
  countriesByCode;

export function getCountryName(countryCode: string): string {
  return countries[countryCode]?.name ?? countryCode;
}

export function getFlagSvg(countryCode: string): string | undefined {
  return countries[countryCode]?.flagSvg;
}
