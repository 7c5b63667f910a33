import { hasExpired } from '../offerExpiry';
import type { Offer } from '../types';
import { useCardProgram } from './useCardProgram';
import { useSydneyDate } from './useSydneyDate';

/** Returns a test for cached offers, which can outlast their last day or the student card. */
export function useOfferAvailability(): (offer: Offer) => boolean {
  const today = useSydneyDate();
  // The Offers tab fetches the program, so opening an offer does not request it again.
  const programQuery = useCardProgram({ refetchOnMount: false });
  const isYouthCard = programQuery.data?.program === 'youth';
  return (offer) =>
    !hasExpired(offer, today) && !(isYouthCard && offer.audience === 'student');
}
