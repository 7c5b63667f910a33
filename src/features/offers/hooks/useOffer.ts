import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import type { QueryClient } from '@tanstack/react-query';
import {
  PERSISTED,
  hasErrorCode,
  queryKeys,
  unwrapResponse,
  useApi,
} from '../../../api';
import { mapPageResults } from '../offerPages';
import type { MyOffers, Offer, OfferDetail, OfferPages } from '../types';

function removeFromMyOffers(queryClient: QueryClient, offerId: string): void {
  const isOtherOffer = ({ id }: Offer) => id !== offerId;
  queryClient.setQueryData<MyOffers>(
    queryKeys.myOffers,
    (myOffers) =>
      myOffers && {
        saved: myOffers.saved.filter(isOtherOffer),
        used: myOffers.used.filter(isOtherOffer),
      }
  );
}

/**
 * Persisted, so that the code of an offer that was opened earlier is available offline.
 * The data of a withdrawn offer is null, because an error would leave its code stored.
 */
export function useOffer(offerId: string) {
  const api = useApi();
  const queryClient = useQueryClient();
  const myOffersState = queryClient.getQueryState<MyOffers>(queryKeys.myOffers);
  const { saved = [], used = [] } = myOffersState?.data ?? {};

  return useQuery({
    queryKey: queryKeys.offer(offerId),
    async queryFn() {
      try {
        return await unwrapResponse(
          api.GET('/offers/{id}', { params: { path: { id: offerId } } })
        );
      } catch (error) {
        if (!hasErrorCode(error, 'not_found')) {
          throw error;
        }
        removeFromMyOffers(queryClient, offerId);
        return null;
      }
    },
    initialData: [...saved, ...used].find(({ id }) => id === offerId),
    initialDataUpdatedAt: myOffersState?.dataUpdatedAt,
    meta: PERSISTED,
  });
}

/** Updates the stored lists at once, because the connection can drop before they are refetched. */
function updateMyOffers(
  queryClient: QueryClient,
  listName: keyof MyOffers,
  offer: OfferDetail,
  isListed: boolean
): void {
  const replaceOffer = (offers: OfferDetail[]) =>
    offers.map((item) => (item.id === offer.id ? offer : item));

  queryClient.setQueryData(queryKeys.offer(offer.id), offer);
  queryClient.setQueryData<MyOffers>(queryKeys.myOffers, (myOffers) => {
    if (myOffers === undefined) {
      return undefined;
    }
    const otherOffers = myOffers[listName].filter(({ id }) => id !== offer.id);
    return {
      saved: replaceOffer(myOffers.saved),
      used: replaceOffer(myOffers.used),
      [listName]: isListed ? [offer, ...otherOffers] : otherOffers,
    };
  });
}

export function useSetOfferSaved(offerId: string) {
  const api = useApi();
  const queryClient = useQueryClient();
  const params = { path: { id: offerId } };

  return useMutation({
    mutationFn: (isSaved: boolean) =>
      unwrapResponse(
        isSaved
          ? api.POST('/offers/{id}/save', { params })
          : api.DELETE('/offers/{id}/save', { params })
      ),
    onSuccess: (detail, isSaved) =>
      updateMyOffers(queryClient, 'saved', detail, isSaved),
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
    onSuccess(detail, isUsed) {
      const updateUsedAt = (offers: Offer[]) =>
        offers.map((offer) =>
          offer.id === offerId ? { ...offer, usedAt: detail.usedAt } : offer
        );
      updateMyOffers(queryClient, 'used', detail, isUsed);
      // A refetch would request every page that the user has scrolled through.
      queryClient.setQueriesData<OfferPages>(
        { queryKey: queryKeys.offers({}) },
        (data) => data && mapPageResults(data, updateUsedAt)
      );
    },
  });
}
