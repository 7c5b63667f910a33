import type { InfiniteData } from '@tanstack/react-query';
import type { Schemas } from '../../api';

export type Offer = Schemas['Offer'];
export type OfferDetail = Schemas['OfferDetail'];
export type OfferCategory = Offer['category'];
export type OfferPages = InfiniteData<Schemas['OfferPage']>;

/** A filter that is off is undefined. */
export interface OfferFilters {
  search?: string;
  category?: OfferCategory;
  isExclusive?: true;
  /** "latitude,longitude" */
  near?: string;
}

export type StudentId = Schemas['StudentId'];
