import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { queryKeys, unwrapResponse, useApi } from '../../../api';
import { useToast } from '../../../components';

export function useCancelRateTarget(id: string) {
  const { t } = useTranslation('rateTargets');
  const api = useApi();
  const queryClient = useQueryClient();
  const { showToast, showErrorToast } = useToast();
  return useMutation({
    mutationFn: () =>
      unwrapResponse(
        api.POST('/rate-targets/{id}/cancel', { params: { path: { id } } })
      ),
    onSuccess: () => showToast(t('cancel.done')),
    onError: showErrorToast,
    // A rejection means that the target was reached meanwhile, which also changes the list.
    onSettled: () =>
      queryClient.invalidateQueries({ queryKey: queryKeys.rateTargets }),
  });
}
