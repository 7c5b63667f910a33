import cases from '../../server/tests/shared_cases/money_formats.json';
import { formatMoney } from './money';

test.each(cases)(
  '$currency $amount is formatted as in the messages of the server',
  ({ amount, currency, expected }) => {
    expect(formatMoney(amount, currency)).toBe(expected);
  }
);
