import { useIsFocused } from '@react-navigation/native';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import type { QueryClient, QueryState } from '@tanstack/react-query';
import {
  PERSISTED,
  hasErrorCode,
  queryKeys,
  unwrapResponse,
  useApi,
} from '../../../api';
import { hasExpired } from '../offerExpiry';
import type { OfferDetail, StoredOffers } from '../types';

export function useMyOffers() {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.myOffers,
    queryFn: () => unwrapResponse(api.GET('/offers/mine')),
    meta: PERSISTED,
  });
}

/** Returns the cached results of `useOffer`, latest first, without those since withdrawn. */
function listOpenedOffers(queryClient: QueryClient): OfferDetail[] {
  const [queryName] = queryKeys.offer('');
  return queryClient
    .getQueryCache()
    .findAll({ queryKey: [queryName] })
    .map(({ state }) => state as QueryState<OfferDetail>)
    .filter(({ error }) => !hasErrorCode(error, 'not_found'))
    .sort((first, second) => second.dataUpdatedAt - first.dataUpdatedAt)
    .flatMap(({ data }) => data ?? []);
}

/** The unexpired offers whose codes are on the phone. Each is in the first list that has it. */
export function useStoredOffers(today: string): StoredOffers {
  const queryClient = useQueryClient();
  const { saved = [], used = [] } = useMyOffers().data ?? {};
  // Another screen opens offers, so the cache is read again when this one regains the focus.
  useIsFocused();

  const listUnexpired = (offers: OfferDetail[], excluded: OfferDetail[]) =>
    offers.filter(
      (offer) =>
        !hasExpired(offer, today) && !excluded.some(({ id }) => id === offer.id)
    );
  return {
    saved: listUnexpired(saved, []),
    used: listUnexpired(used, saved),
    opened: listUnexpired(listOpenedOffers(queryClient), [...saved, ...used]),
  };
}
