import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { unwrapResponse, useApi } from '../../../api';
import type { Schemas } from '../../../api';
import { useToast } from '../../../hooks';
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

/**
 * Lets one payment with dynamic currency conversion (DCC) pass a card's block, and reports
 * the outcome in a toast.
 */
export function useAllowDccOnce() {
  const { t } = useTranslation('cards');
  const api = useApi();
  const { storeCard } = useCardCache();
  const { showToast, showErrorToast } = useToast();

  return useMutation({
    mutationFn: (cardId: string) =>
      unwrapResponse(
        api.POST('/cards/{id}/allow-dcc-once', {
          params: { path: { id: cardId } },
        })
      ),
    async onSuccess(card) {
      await storeCard(card);
      showToast(t('dcc.allowed'));
    },
    onError: showErrorToast,
  });
}
