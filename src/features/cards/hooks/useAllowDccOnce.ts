import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { unwrapResponse, useApi } from '../../../api';
import { useToast } from '../../../components';
import { useCardCache } from './useCards';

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
