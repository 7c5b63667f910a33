import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { queryKeys, unwrapResponse, useApi } from '../../../api';
import { useToast } from '../../../components';

export function useRemoveFundingCard() {
  const { t } = useTranslation('fundingCards');
  const api = useApi();
  const queryClient = useQueryClient();
  const { showToast, showErrorToast } = useToast();

  return useMutation({
    mutationFn: (id: string) =>
      unwrapResponse(
        api.DELETE('/funding-cards/{id}', { params: { path: { id } } })
      ),
    onSuccess: () => showToast(t('removal.done')),
    onError: showErrorToast,
    onSettled: () =>
      queryClient.invalidateQueries({ queryKey: queryKeys.fundingCards }),
  });
}
