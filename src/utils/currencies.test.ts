import decimalPlacesByCurrency from '../../server/tests/shared_cases/currency_decimals.json';
import { WALLET_CURRENCY_FORMATS } from './currencies';

test.each(Object.entries(decimalPlacesByCurrency))(
  'a %s wallet has %i decimal places',
  (currency, decimalPlaces) => {
    expect(WALLET_CURRENCY_FORMATS[currency]).toMatchObject({ decimalPlaces });
  }
);
