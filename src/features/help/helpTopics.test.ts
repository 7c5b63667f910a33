import { searchHelpTopics } from './helpTopics';

test.each([
  ['ATM', ['atmKeptCard', 'atmNoCash', 'atmUse']],
  ['PINs', ['pin']],
  ['hold', ['holds', 'holdRelease']],
  ['the atm swallowed my card', ['atmKeptCard']],
  ['didn’t give cash', ['atmNoCash']],
  ['hôtel deposit', ['holds', 'holdRelease']],
  ['skim', ['fraud']],
  ['insurance', []],
  ['???', []],
])('a search for "%s" finds %j', (searchText, expectedTopics) => {
  expect(searchHelpTopics(searchText)).toEqual(expectedTopics);
});
