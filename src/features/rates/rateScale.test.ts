import { getRateRange, normalizeRate } from './rateScale';

test('a rate that never changed is drawn in the middle', () => {
  expect(normalizeRate('2.5', getRateRange(['2.5', '2.50']))).toBe(0.5);
});
