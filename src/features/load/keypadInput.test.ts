import { applyKeyPress } from './keypadInput';

test.each([
  ['0', '5', '5'],
  ['0', '0', '0'],
  ['0', '.', '0.'],
  ['12', '.', '12.'],
  ['12.', '.', '12.'],
  ['12.5', '0', '12.50'],
  ['1250.50', '1', '1250.50'],
  ['1.25', '0', '1.250'],
  ['1.250', '0', '1.250'],
  ['999999', '9', '999999'],
  ['12.', 'delete', '12'],
  ['1', 'delete', '0'],
] as const)('%s, then the %s key, gives %s', (amountText, key, expected) => {
  expect(applyKeyPress(amountText, key)).toBe(expected);
});
