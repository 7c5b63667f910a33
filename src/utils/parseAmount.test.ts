import Big from 'big.js';
import { WALLET_CURRENCY_FORMATS } from './currencies';
import { formatAmount, formatMoney, formatRateValue } from './money';
import { parseAmount, parseDecimalAmount, parseRate } from './parseAmount';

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
  ['1,000', '1000.00'],
  ['1,250,50', '1250.50'],
  ['１２０', '120.00'],
  ['١٢٫٥', '12.50'],
  ['۱٬۲۵۰', '1250.00'],
])('reads %j as AUD %s', (text, expectedAmount) => {
  expect(parseAmount(text, 'AUD').amount).toBe(expectedAmount);
});

test.each([
  ['', 'empty'],
  ['0.00', 'zero'],
  ['1.250', 'ambiguous'],
  ['0.125', 'tooManyDecimals'],
  ['1,2500', 'tooManyDecimals'],
  ['1250,000', 'tooManyDecimals'],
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
  expect(parseDecimalAmount('1.250', 'KWD', { decimalPlaces: 3 }).amount).toBe(
    '1.250'
  );
});

test.each([
  [2, '1250.00'],
  [3, '1.250'],
])(
  'reads the price "1.250" with %i decimal places as %s',
  (decimalPlaces, expectedAmount) => {
    const format = { decimalPlaces, isPrice: true };

    expect(parseDecimalAmount('1.250', 'XXX', format).amount).toBe(
      expectedAmount
    );
  }
);

test.each([
  ['110,5', '98', '110.5'],
  ['950,125', '950', '950.125'],
  ['1,000', '950', '1000'],
  ['1,625', null, '1.625'],
  ['0', '0.6', undefined],
])('reads the rate %j near %s as %s', (text, referenceRate, expectedRate) => {
  expect(parseRate(text, referenceRate)).toBe(expectedRate);
});

describe('what the app prints parses to the same value', () => {
  // Every length of each digit pattern, so that each separator position occurs.
  const DIGIT_TEXTS = ['100000000000', '125000250125', '999999999999'].flatMap(
    (digits) => [...digits].map((_, index) => digits.slice(0, index + 1))
  );

  function listAmounts(decimalPlaces: number): string[] {
    return DIGIT_TEXTS.map((digits) =>
      Big(digits)
        .div(10 ** decimalPlaces)
        .toFixed(decimalPlaces)
    );
  }

  describe.each([
    ...Object.entries(WALLET_CURRENCY_FORMATS),
    ['CLP', { decimalPlaces: 0 }],
    ['KWD', { decimalPlaces: 3 }],
  ])('in %s', (currency, format) => {
    test.each([formatAmount, formatMoney])('for %p', (formatText) => {
      const amounts = listAmounts(format.decimalPlaces);

      const parsedAmounts = amounts.map(
        (amount) =>
          parseDecimalAmount(formatText(amount, currency), currency, format)
            .amount
      );

      expect(parsedAmounts).toEqual(amounts);
    });
  });

  test('for a rate', () => {
    const rates = listAmounts(6).map((rate) => Big(rate).prec(5).toFixed());

    const parsedRates = rates.map((rate) =>
      parseRate(formatRateValue(rate), rate)
    );

    expect(parsedRates).toEqual(rates);
  });
});
