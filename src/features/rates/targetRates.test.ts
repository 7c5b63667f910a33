import { parseTargetRate, suggestRateText } from './targetRates';

test.each([
  ['0.625', '0.6', '0.625'],
  ['0,625', '0.6', '0.625'],
  ['1,625', '1.6', '1.625'],
  ['1,000', '950', '1000'],
  ['12,800.5', '12645', '12800.5'],
  ['110,5', '108.2', '110.5'],
  ['12.800', '12645', '12800'],
  ['.7', '0.6', '0.7'],
])('"%s" at a current rate of %s is %s', (text, currentRate, expectedRate) => {
  expect(parseTargetRate(text, currentRate).rate).toBe(expectedRate);
});

test.each(['abc', '-1', '1e3', '.'])('"%s" is not a rate', (text) => {
  expect(parseTargetRate(text, '0.6').errorCode).toBe('invalid');
});

test('the current rate is not a target', () => {
  expect(parseTargetRate('0.6', '0.6').errorCode).toBe('alreadyMet');
});

test.each([
  ['110,5', '110.9'],
  ['1,625', '1.63'],
])(
  '"%s" just below a current rate of %s is not read as a higher rate',
  (text, currentRate) => {
    expect(parseTargetRate(text, currentRate).errorCode).toBe('alreadyMet');
  }
);

test('a suggestion for a very small rate keeps five digits', () => {
  expect(suggestRateText('0.00007908', 1)).toBe('0.000079871');
});
