import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { unwrapResponse, useApi } from '../../../api';
import { useToast } from '../../../hooks';
import { useCardCache } from './useCards';

interface FreezeRequest {
  cardId: string;
  isFrozen: boolean;
}

/**
 * Freezes or unfreezes a card, and reports the outcome in a toast. The update is not
 * optimistic, because a card must never look frozen while it can still pay.
 */
export function useSetCardFrozen() {
  const { t } = useTranslation('cards');
  const api = useApi();
  const { storeCard } = useCardCache();
  const { showToast, showErrorToast } = useToast();

  return useMutation({
    mutationFn: ({ cardId, isFrozen }: FreezeRequest) =>
      unwrapResponse(
        api.POST(isFrozen ? '/cards/{id}/freeze' : '/cards/{id}/unfreeze', {
          params: { path: { id: cardId } },
        })
      ),
    async onSuccess(card, { isFrozen }) {
      await storeCard(card);
      showToast(t(isFrozen ? 'freeze.frozen' : 'freeze.unfrozen'));
    },
    onError: showErrorToast,
  });
}
