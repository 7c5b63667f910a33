import { searchCurrencies } from './searchCurrencies';

// The decoys come first, so that a match of a part of their names would win.
const OPTIONS = [
  { currency: 'UAH', name: 'Ukrainian Hryvnia', countries: ['UA'] },
  { currency: 'GBP', name: 'British Pound', countries: ['GB'] },
  { currency: 'USD', name: 'US Dollar', countries: ['US', 'EC'] },
  { currency: 'IDR', name: 'Indonesian Rupiah', countries: ['ID'] },
  { currency: 'AED', name: 'United Arab Emirates Dirham', countries: ['AE'] },
  { currency: 'TRY', name: 'Turkish Lira', countries: ['TR'] },
  { currency: 'EUR', name: 'Euro', countries: ['FR', 'DE'] },
];

test.each([
  ['UK', 'GBP'],
  ['USA', 'USD'],
  ['Bali', 'IDR'],
  ['Dubai', 'AED'],
  ['Turkey', 'TRY'],
  ['euros', 'EUR'],
  ['pounds', 'GBP'],
])('"%s" finds %s first', (searchText, expectedCurrency) => {
  expect(searchCurrencies(OPTIONS, searchText)[0]?.currency).toBe(
    expectedCurrency
  );
});
