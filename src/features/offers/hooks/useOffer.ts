import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { PERSISTED, queryKeys, unwrapResponse, useApi } from '../../../api';
import { mapPageResults } from '../offerPages';
import type { Offer, OfferPages } from '../types';

/** Persisted, so that the code of an offer that was opened earlier is available offline. */
export function useOffer(offerId: string) {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.offer(offerId),
    queryFn: () =>
      unwrapResponse(
        api.GET('/offers/{id}', { params: { path: { id: offerId } } })
      ),
    meta: PERSISTED,
  });
}

export function useSetOfferUsed(offerId: string) {
  const api = useApi();
  const queryClient = useQueryClient();
  const params = { path: { id: offerId } };

  return useMutation({
    mutationFn: (isUsed: boolean) =>
      unwrapResponse(
        isUsed
          ? api.POST('/offers/{id}/use', { params })
          : api.DELETE('/offers/{id}/use', { params })
      ),
    onSuccess(detail) {
      const updateUsedAt = (offers: Offer[]) =>
        offers.map((offer) =>
          offer.id === offerId ? { ...offer, usedAt: detail.usedAt } : offer
        );
      queryClient.setQueryData(queryKeys.offer(offerId), detail);
      // A refetch would request every page that the user has scrolled through.
      queryClient.setQueriesData<OfferPages>(
        { queryKey: queryKeys.offers({}) },
        (data) => data && mapPageResults(data, updateUsedAt)
      );
    },
  });
}
