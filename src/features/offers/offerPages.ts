import type { Offer, OfferPages } from './types';

export function mapPageResults(
  data: OfferPages,
  mapResults: (offers: Offer[]) => Offer[]
): OfferPages {
  return {
    ...data,
    pages: data.pages.map((page) => ({
      ...page,
      results: mapResults(page.results),
    })),
  };
}
