import { matchesSearchText } from '../../utils/text';
import type { Offer, OfferFilters } from './types';

// A shorter word, such as "in", would match almost every offer.
const MIN_WORD_LENGTH = 3;

function countMatchingWords(offer: Offer, search: string): number {
  const texts = [offer.title, offer.partner, offer.city ?? '', offer.category];
  const words = search.split(/\s+/).map((word) => word.replace(/s$/i, ''));
  return [
    search,
    ...words.filter(({ length }) => length >= MIN_WORD_LENGTH),
  ].filter((word) => matchesSearchText(word, texts)).length;
}

/** Returns the `offers` that have any word of the search, those with the most words first. */
export function searchStoredOffers(
  offers: Offer[],
  { search = '', category, isExclusive }: OfferFilters
): Offer[] {
  return offers
    .filter((offer) => !category || offer.category === category)
    .filter((offer) => !isExclusive || offer.isExclusive)
    .map((offer) => ({ offer, wordCount: countMatchingWords(offer, search) }))
    .filter(({ wordCount }) => wordCount > 0)
    .sort((first, second) => second.wordCount - first.wordCount)
    .map(({ offer }) => offer);
}
