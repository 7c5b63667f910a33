import { useMutation } from '@tanstack/react-query';
import { unwrapResponse, useApi } from '../../../api';
import type { Schemas } from '../../../api';
import { useCardCache } from './useCards';

export function useUpdateCardControls(cardId: string) {
  const api = useApi();
  const { storeCard } = useCardCache();
  return useMutation({
    // Each response lists every control, so updates run one at a time and the last is current.
    scope: { id: `cardControls:${cardId}` },
    mutationFn: (body: Schemas['PatchedUpdateCardControlsRequest']) =>
      unwrapResponse(
        api.PATCH('/cards/{id}/controls', {
          params: { path: { id: cardId } },
          body,
        })
      ),
    onSuccess: storeCard,
  });
}
