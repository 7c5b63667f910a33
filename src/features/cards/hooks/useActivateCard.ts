import { useMutation } from '@tanstack/react-query';
import { unwrapResponse, useApi } from '../../../api';
import type { Schemas } from '../../../api';
import { useCardCache } from './useCards';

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
