import { defineRoute } from '../in-memory-api/defineRoute';

/** Lists only the Kuwaiti dinar, which has three decimals. */
export const DINAR_RATES_ROUTE = defineRoute('get', '/rates', ({ state }) => [
  {
    currency: 'KWD',
    name: 'Kuwaiti dinar',
    countries: ['KW'],
    unitsPerAUD: '0.2',
    publishedAt: '2027-01-08T00:00:00Z',
    isStale: false,
    rateFreshness: state.rateFreshness,
    decimalPlaces: 3,
    walletDecimalPlaces: null,
  },
]);
