import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import {
  invalidateResources,
  queryKeys,
  unwrapResponse,
  useApi,
} from '../../../api';
import type { Schemas } from '../../../api';
import { useStepUp } from '../../device-auth';
import { useCardCache } from './useCards';

export function useCardOrderOptions() {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.cardOrderOptions,
    queryFn: () => unwrapResponse(api.GET('/cards/physical/options')),
    // Its dates change with no live event.
    staleTime: 0,
  });
}

export function useOrderPhysicalCard() {
  const api = useApi();
  const queryClient = useQueryClient();
  const sendWithStepUp = useStepUp();
  return useMutation({
    mutationFn: (address: Schemas['DeliveryAddressRequest']) =>
      sendWithStepUp((stepUpProof) =>
        unwrapResponse(
          api.POST('/cards/physical', { body: { address, stepUpProof } })
        )
      ),
    onSuccess: () => invalidateResources(queryClient, ['cards']),
  });
}

export function useActivateCard(cardId: string) {
  const api = useApi();
  const { storeCard } = useCardCache();
  return useMutation({
    mutationFn: (body: Schemas['ActivateCardRequest']) =>
      unwrapResponse(
        api.POST('/cards/{id}/activate', {
          params: { path: { id: cardId } },
          body,
        })
      ),
    onSuccess: storeCard,
  });
}

export function useChangePin(cardId: string) {
  const api = useApi();
  const sendWithStepUp = useStepUp();
  return useMutation({
    mutationFn: (pin: string) =>
      sendWithStepUp((stepUpProof) =>
        unwrapResponse(
          api.PUT('/cards/{id}/pin', {
            params: { path: { id: cardId } },
            body: { pin, stepUpProof },
          })
        )
      ),
  });
}
