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
import { hasExpired } from '../offerExpiry';
import { mapPageResults } from '../offerPages';
import type { DestinationQuery, OfferFilters } from '../types';

interface OfferListOptions {
  filters: OfferFilters;
  /** The list is not fetched while this is undefined. */
  destinationQuery: DestinationQuery | undefined;
  today: string;
  /** An offer that the screen shows outside the list. */
  omittedOfferId: string | undefined;
}

/** Omits cached offers that ended before `today`. A search or a position is never stored. */
export function useOffers({
  filters,
  destinationQuery,
  today,
  omittedOfferId,
}: OfferListOptions) {
  const api = useApi();
  const queryClient = useQueryClient();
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
    select: (data) =>
      mapPageResults(data, (offers) =>
        offers.filter(
          (offer) => offer.id !== omittedOfferId && !hasExpired(offer, today)
        )
      ),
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

export function useFlightBanner(isEnabled = true) {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.flightBanner,
    queryFn: () => unwrapResponse(api.GET('/offers/flight-banner')),
    enabled: isEnabled,
    meta: PERSISTED,
  });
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
