import { CURRENCY_CODES, listCurrencyCountryCodes } from './currencies';
import { searchByCode } from './pickerSearch';

const COUNTRY_CODES = [
  ...new Set(CURRENCY_CODES.flatMap(listCurrencyCountryCodes)),
];

function searchCurrencies(searchText) {
  return searchByCode('currency', CURRENCY_CODES, String, searchText);
}

function searchCountries(searchText) {
  return searchByCode('country', COUNTRY_CODES, String, searchText);
}

describe.each([
  ['UK', 'GBP', 'GB'],
  ['u.k.', 'GBP', 'GB'],
  ['Great Britain', 'GBP', 'GB'],
  ['pounds', 'GBP', 'GB'],
  ['USA', 'USD', 'US'],
  ['United States of America', 'USD', 'US'],
  ['Hawaii', 'USD', 'US'],
  ['new york', 'USD', 'US'],
  ['Bali', 'IDR', 'ID'],
  ['Bali, Indonesia', 'IDR', 'ID'],
  ['Dubai', 'AED', 'AE'],
  ['Turkey', 'TRY', 'TR'],
  ['Türkiye', 'TRY', 'TR'],
  ['Phuket', 'THB', 'TH'],
  ['phuk', 'THB', 'TH'],
  ['Phi Phi', 'THB', 'TH'],
  ['South Island', 'NZD', 'NZ'],
  ['Port Vila', 'VUV', 'VU'],
  ['port', 'EUR', 'PT'],
  ['£', 'GBP', 'GB'],
  ['baht', 'THB', 'TH'],
  ['Holland', 'EUR', 'NL'],
  ['the Netherlands', 'EUR', 'NL'],
  ['Ireland', 'EUR', 'IE'],
  ['Northern Ireland', 'GBP', 'GB'],
  ['Montenegro', 'EUR', 'ME'],
  ['Korea', 'KRW', 'KR'],
  ['North Korea', 'KPW', 'KP'],
  ['NZ', 'NZD', 'NZ'],
  ['  NEW   zealand ', 'NZD', 'NZ'],
  ['Rarotonga', 'NZD', 'CK'],
  ['viet nam', 'VND', 'VN'],
  ['hongkong', 'HKD', 'HK'],
  ['cancun', 'MXN', 'MX'],
  ['Samoa', 'WST', 'WS'],
  ['Georgia', 'GEL', 'GE'],
  ['chi', 'CNY', 'CN'],
  ['jpy', 'JPY', 'JP'],
])('"%s"', (searchText, expectedCurrency, expectedCountry) => {
  test(`finds the currency ${expectedCurrency} first`, () => {
    expect(searchCurrencies(searchText)[0]).toBe(expectedCurrency);
  });

  test(`finds the country ${expectedCountry} first`, () => {
    expect(searchCountries(searchText)[0]).toBe(expectedCountry);
  });
});

test.each([
  ['euros', 'EUR'],
  ['Europe', 'EUR'],
  ['british', 'GBP'],
  ['US dollars', 'USD'],
])('"%s" finds the currency %s first', (searchText, expectedCurrency) => {
  expect(searchCurrencies(searchText)[0]).toBe(expectedCurrency);
});

test('a whole name does not match the start of a longer keyword', () => {
  expect(searchCurrencies('India')).toEqual(['INR']);
});

test('a whole name also finds the names that it starts', () => {
  expect(searchCountries('Niger')).toEqual(['NE', 'NG']);
});

test('a blank search keeps every item in its order', () => {
  expect(searchCurrencies('  ')).toEqual(CURRENCY_CODES);
});

test('an unknown name finds nothing', () => {
  expect(searchCurrencies('Atlantis')).toEqual([]);
});

test('a currency that the app does not know is found by its code', () => {
  expect(searchByCode('currency', ['EUR', 'QQQ'], String, 'qqq')).toEqual([
    'QQQ',
  ]);
});
