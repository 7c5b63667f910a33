import { getFirstName } from './text';

test.each([
  ['MIA TRAN', 'Mia'],
  ['anne-marie dubois', 'Anne-Marie'],
  ['AJ McLean', 'AJ'],
])('the first name of %s is %s', (legalName, expectedName) => {
  expect(getFirstName(legalName)).toBe(expectedName);
});
