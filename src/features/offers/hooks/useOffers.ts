import {
  useInfiniteQuery,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useEffect } from 'react';
import {
  CURSOR_PAGINATION,
  PERSISTED,
  hasErrorCode,
  queryKeys,
  unwrapResponse,
  useApi,
} from '../../../api';
import { hasExpired } from '../offerExpiry';
import { mapPageResults } from '../offerPages';
import type { OfferFilters } from '../types';

/** Omits cached offers that ended before `today`. A search or a position is never stored. */
export function useOffers(filters: OfferFilters, today: string) {
  const api = useApi();
  const queryClient = useQueryClient();
  const isPrivate = filters.search !== undefined || filters.near !== undefined;

  const offersQuery = useInfiniteQuery({
    ...CURSOR_PAGINATION,
    ...(isPrivate ? { gcTime: 0 } : { meta: PERSISTED }),
    queryKey: queryKeys.offers(filters),
    queryFn: ({ pageParam: cursor }) =>
      unwrapResponse(
        api.GET('/offers', { params: { query: { ...filters, cursor } } })
      ),
    select: (data) =>
      mapPageResults(data, (offers) =>
        offers.filter((offer) => !hasExpired(offer, today))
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

export function useFlightBanner() {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.flightBanner,
    queryFn: () => unwrapResponse(api.GET('/offers/flight-banner')),
    meta: PERSISTED,
  });
}
