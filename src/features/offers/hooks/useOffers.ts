import {
  useInfiniteQuery,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useEffect } from 'react';
import {
  CURSOR_PAGINATION,
  PERSISTED,
  STALE_TIMES_MS,
  hasErrorCode,
  queryKeys,
  unwrapResponse,
  useApi,
} from '../../../api';
import { mapPageResults } from '../offerPages';
import type {
  DestinationQuery,
  Offer,
  OfferFilters,
  StudentFare,
} from '../types';
import { useOfferAvailability } from './useOfferAvailability';

interface OfferListOptions {
  filters: OfferFilters;
  /** The list is not fetched while this is undefined. */
  destinationQuery: DestinationQuery | undefined;
  /** Whether a student fare that leads the list is returned as `bannerOffer` instead. */
  hasBanner: boolean;
}

function isStudentFare(offer: Offer): offer is StudentFare {
  return (
    offer.isFlight && offer.audience === 'student' && offer.discountPct !== null
  );
}

/** Omits cached offers that are no longer available. A search or a position is never stored. */
export function useOffers({
  filters,
  destinationQuery,
  hasBanner,
}: OfferListOptions) {
  const api = useApi();
  const queryClient = useQueryClient();
  const isAvailable = useOfferAvailability();
  const isPrivate = filters.search !== undefined || filters.near !== undefined;
  const query = { ...filters, ...destinationQuery };

  const offersQuery = useInfiniteQuery({
    ...CURSOR_PAGINATION,
    ...(isPrivate ? { gcTime: 0 } : { meta: PERSISTED }),
    queryKey: queryKeys.offers(query),
    enabled: destinationQuery !== undefined,
    queryFn: ({ pageParam: cursor }) =>
      unwrapResponse(
        api.GET('/offers', { params: { query: { ...query, cursor } } })
      ),
    select(data) {
      const firstOffer = data.pages[0]?.results.find(isAvailable);
      const bannerOffer =
        hasBanner && firstOffer && isStudentFare(firstOffer)
          ? firstOffer
          : undefined;
      const listData = mapPageResults(data, (offers) =>
        offers.filter((offer) => offer !== bannerOffer && isAvailable(offer))
      );
      return { ...listData, bannerOffer };
    },
  });

  // This error means that the cached card program is out of date.
  const isUpgradeRequired = hasErrorCode(offersQuery.error, 'upgrade_required');
  useEffect(() => {
    if (isUpgradeRequired) {
      // `invalidateResources` would also repeat the request that failed.
      queryClient.invalidateQueries({ queryKey: queryKeys.cardProgram });
    }
  }, [isUpgradeRequired, queryClient]);

  return offersQuery;
}

/** The number of offers that the user would see with each card. */
export function useOfferCounts() {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.offerCounts,
    queryFn: () => unwrapResponse(api.GET('/offers/counts')),
    staleTime: STALE_TIMES_MS.hour,
    meta: PERSISTED,
  }).data;
}
