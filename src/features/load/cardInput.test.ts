import { formatCardNumber, formatExpiry } from './cardInput';

test.each([
  ['40000', '4000 0'],
  ['4000 ', '4000'],
  ['4000-0000-0009-0193', '4000 0000 0009 0193'],
])('the card number "%s" is shown as "%s"', (text, expected) => {
  expect(formatCardNumber(text)).toBe(expected);
});

test.each([
  ['1', '1'],
  ['3', '03'],
  ['032', '03/2'],
  ['03/', '03'],
  ['1229', '12/29'],
  ['1/29', '01/29'],
  ['03 / 2029', '03/29'],
  ['03/291', '03/29'],
])('the expiry "%s" is shown as "%s"', (text, expected) => {
  expect(formatExpiry(text)).toBe(expected);
});
