import type { Schemas } from '../../../src/api';
import { defineRoute } from '../defineRoute';

export function buildOffer(
  overrides: Partial<Schemas['OfferDetail']> = {}
): Schemas['OfferDetail'] {
  return {
    id: 'offer-1',
    partner: 'Harbour Hostels',
    title: '20% off dorm beds',
    description: 'Any dorm, any night.',
    category: 'stays',
    audience: 'all',
    imageUrl: null,
    expiresAt: '2099-02-28',
    discountPct: 20,
    isFlight: false,
    isExclusive: false,
    city: 'Sydney',
    distanceMetres: null,
    usedAt: null,
    code: 'DORM20',
    url: 'https://harbour-hostels.example/curlew',
    ...overrides,
  };
}

export function buildOfferPage(
  results: Schemas['Offer'][]
): Schemas['OfferPage'] {
  return { results, nextCursor: null, nearRadiusMetres: 50_000 };
}

export const offerRoutes = [
  defineRoute('get', '/offers', () => buildOfferPage([])),
  defineRoute('get', '/offers/mine', () => ({ saved: [], used: [] })),
  defineRoute('get', '/offers/counts', () => ({
    studentCount: 1240,
    youthCount: 980,
  })),
  defineRoute('get', '/offers/cities', () => []),
];
