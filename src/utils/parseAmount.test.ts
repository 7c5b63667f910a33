import { parseAmount, parseDecimalAmount } from './parseAmount';

test.each([
  ['12.50', '12.50'],
  ['12,50', '12.50'],
  ['12,5', '12.50'],
  ['12.', '12.00'],
  ['.5', '0.50'],
  ['$1,250.00', '1250.00'],
  ['1,250', '1250.00'],
  ['1 250', '1250.00'],
  ['1\u202f250,00 €', '1250.00'],
  ['1.250,00', '1250.00'],
  ['1’250.00', '1250.00'],
  ['1,25,000', '125000.00'],
  [' AUD $20 ', '20.00'],
  ['１２０', '120.00'],
])('reads %j as AUD %s', (text, expectedAmount) => {
  expect(parseAmount(text, 'AUD').amount).toBe(expectedAmount);
});

test.each([
  ['', 'empty'],
  ['0.00', 'zero'],
  ['1.250', 'ambiguous'],
  ['0.125', 'tooManyDecimals'],
  ['-5', 'invalid'],
  ['NaN', 'invalid'],
  ['12k', 'invalid'],
  ['1e3', 'invalid'],
  ['12 50', 'invalid'],
  ['1.2.3', 'invalid'],
  ['9'.repeat(30), 'tooLarge'],
])('rejects %j in AUD as %s', (text, expectedErrorCode) => {
  expect(parseAmount(text, 'AUD').errorCode).toBe(expectedErrorCode);
});

test.each(['1,250', '1.250'])(
  'reads %j as thousands in a currency with no decimals',
  (text) => {
    expect(parseAmount(text, 'JPY').amount).toBe('1250');
  }
);

test('rejects decimals in a currency that has none', () => {
  expect(parseAmount('12.5', 'JPY').errorMessage).toBe(
    'JPY has no decimal places'
  );
});

test('reads three decimals in a currency that has three', () => {
  expect(parseDecimalAmount('1.250', 'KWD', 3).amount).toBe('1.250');
});
