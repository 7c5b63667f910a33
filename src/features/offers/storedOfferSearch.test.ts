import { buildOffer } from '../../../dev/in-memory-api/routes/offers';
import { searchStoredOffers } from './storedOfferSearch';
import type { OfferFilters } from './types';

const OFFERS = [
  buildOffer({ id: 'hotel', partner: 'Hôtel Lin', city: 'Tokyo' }),
  buildOffer({
    id: 'ramen',
    partner: 'Kumo Ramen',
    city: 'Tokyo',
    category: 'food',
  }),
  buildOffer({
    id: 'lounge',
    partner: 'Tern Inn',
    city: '岘港',
    isExclusive: true,
  }),
];

test.each<[OfferFilters, string[]]>([
  [{ search: 'ramen in tokyo' }, ['ramen', 'hotel']],
  [{ search: 'Hotels' }, ['hotel']],
  [{ search: '岘港' }, ['lounge']],
  [{ category: 'food' }, ['ramen']],
  [{ isExclusive: true }, ['lounge']],
])('%j finds %j', (filters, expectedIds) => {
  const offers = searchStoredOffers(OFFERS, filters);

  expect(offers.map(({ id }) => id)).toEqual(expectedIds);
});
