import type { InfiniteData } from '@tanstack/react-query';
import type { Schemas } from '../../api';

export type Offer = Schemas['Offer'];
export type OfferDetail = Schemas['OfferDetail'];
export type StudentFare = Offer & { discountPct: number };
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

export type MyOffers = Schemas['MyOffers'];
export type StoredOffers = MyOffers & { opened: OfferDetail[] };

export type Trip = Pick<Schemas['Trip'], 'id' | 'name' | 'destinations'>;

export type Destination =
  | { kind: 'trip' | 'everywhere' }
  | { kind: 'city'; city: Schemas['OfferCity'] };

/** The parameters that list a destination's offers first. */
export interface DestinationQuery {
  countries?: string;
  city?: string;
}

export type StudentId = Schemas['StudentId'];
