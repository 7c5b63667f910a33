import { useIsFocused } from '@react-navigation/native';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import type { QueryClient, QueryState } from '@tanstack/react-query';
import { PERSISTED, queryKeys, unwrapResponse, useApi } from '../../../api';
import type { MyOffers, OfferDetail, StoredOffers } from '../types';
import { useOfferAvailability } from './useOfferAvailability';

/**
 * Deletes the results of `useOffer` that a new response outdates. Otherwise a withdrawn offer
 * would move to the opened list, and a changed code would not show offline.
 */
function removeOpenedCopies(
  queryClient: QueryClient,
  myOffers?: MyOffers
): void {
  const { saved = [], used = [] } = myOffers ?? {};
  for (const { id } of [...saved, ...used]) {
    queryClient.removeQueries({
      queryKey: queryKeys.offer(id),
      type: 'inactive',
    });
  }
}

export function useMyOffers() {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.myOffers,
    async queryFn({ client }) {
      const myOffers = await unwrapResponse(api.GET('/offers/mine'));
      removeOpenedCopies(client, client.getQueryData(queryKeys.myOffers));
      removeOpenedCopies(client, myOffers);
      return myOffers;
    },
    meta: PERSISTED,
  });
}

/** Returns the cached results of `useOffer`, latest first. */
function listOpenedOffers(queryClient: QueryClient): OfferDetail[] {
  const [queryName] = queryKeys.offer('');
  return queryClient
    .getQueryCache()
    .findAll({ queryKey: [queryName] })
    .map(({ state }) => state as QueryState<OfferDetail | null>)
    .sort((first, second) => second.dataUpdatedAt - first.dataUpdatedAt)
    .flatMap(({ data }) => data ?? []);
}

/** The available offers whose codes are on the phone. Each is in the first list that has it. */
export function useStoredOffers(): StoredOffers {
  const queryClient = useQueryClient();
  const isAvailable = useOfferAvailability();
  const { saved = [], used = [] } = useMyOffers().data ?? {};
  // Another screen opens offers, so the cache is read again when this one regains the focus.
  useIsFocused();

  const listAvailable = (offers: OfferDetail[], excluded: OfferDetail[]) =>
    offers.filter(
      (offer) =>
        isAvailable(offer) && !excluded.some(({ id }) => id === offer.id)
    );
  return {
    saved: listAvailable(saved, []),
    used: listAvailable(used, saved),
    opened: listAvailable(listOpenedOffers(queryClient), [...saved, ...used]),
  };
}
