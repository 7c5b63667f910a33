import type { Schemas, WalletCurrency } from '../../../src/api';
import {
  WALLET_CURRENCY_FORMATS,
  getCurrencyName,
  listCurrencyCountryCodes,
} from '../../../src/utils/currencies';
import { defineRoute } from '../defineRoute';
import { getFixedRate } from '../rates';
import { getServerTime } from '../state';
import type { ApiState } from '../state';

const LISTED_CURRENCIES = ['EUR', 'JPY', 'USD'] as const;

export function buildRateHistory(
  state: ApiState,
  fromCurrency: WalletCurrency,
  toCurrency: WalletCurrency
): Schemas['RateHistory'] {
  const rate = getFixedRate(fromCurrency, toCurrency);
  return {
    fromCurrency,
    toCurrency,
    currentRate: rate.toFixed(),
    publishedAt: '2027-01-08T00:00:00Z',
    rateFreshness: state.rateFreshness,
    points: [
      { date: '2027-01-06', rate: rate.times('0.98').toFixed() },
      { date: '2027-01-07', rate: rate.times('0.99').toFixed() },
      { date: '2027-01-08', rate: rate.toFixed() },
    ],
    averageRate: rate.times('0.99').toFixed(),
    percentAboveAverage: '1.0',
  };
}

export const rateRoutes = [
  defineRoute('get', '/rates', ({ state }) =>
    LISTED_CURRENCIES.map((currency) => ({
      currency,
      name: getCurrencyName(currency),
      countries: listCurrencyCountryCodes(currency),
      unitsPerAUD: getFixedRate('AUD', currency).toFixed(),
      publishedAt: getServerTime(state).toISOString(),
      isStale: state.rateFreshness.secondsUntilStale === 0,
      rateFreshness: state.rateFreshness,
      decimalPlaces: WALLET_CURRENCY_FORMATS[currency].decimalPlaces,
      walletDecimalPlaces: WALLET_CURRENCY_FORMATS[currency].decimalPlaces,
    }))
  ),

  defineRoute('get', '/rates/history', ({ query, state }) =>
    buildRateHistory(
      state,
      query.get('fromCurrency') as WalletCurrency,
      query.get('toCurrency') as WalletCurrency
    )
  ),

  defineRoute('get', '/rate-targets', () => ({
    active: [],
    recentlyEnded: [],
    maxActiveCount: 10,
    maxPercentAboveRate: 50,
  })),
];
