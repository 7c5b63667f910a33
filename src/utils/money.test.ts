import {
  formatMoney,
  formatRate,
  formatSignedMoney,
  formatSpokenMoney,
} from './money';

test.each([
  ['1240.5', 'AUD', '$1,240.50'],
  ['-40.00', 'EUR', '−€40.00'],
  ['0', 'USD', 'US$0.00'],
  ['125000000', 'IDR', 'Rp125,000,000'],
  ['1500.25', 'IDR', 'Rp1,500.25'],
  ['1.250', 'KWD', 'KWD\u00a01.250'],
  ['9007199254740993.01', 'AUD', '$9,007,199,254,740,993.01'],
])('formats %s %s as %s', (amount, currency, expectedText) => {
  expect(formatMoney(amount, currency)).toBe(expectedText);
});

test('signs a credit', () => {
  expect(formatSignedMoney('500', 'AUD')).toBe('+$500.00');
});

test('speaks a debit as money', () => {
  expect(formatSpokenMoney('-40', 'EUR')).toBe('minus 40.00 euros');
});

test.each([
  ['0.606060606', '0.60606'],
  ['1.65', '1.6500'],
  ['12645.29133538', '12,645'],
  ['0.0000790808', '0.000079081'],
])('shows the rate %s as %s', (rate, expectedText) => {
  expect(formatRate(rate, 'AUD', 'EUR')).toBe(`1 AUD = ${expectedText} EUR`);
});
