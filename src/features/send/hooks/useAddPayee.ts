import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { queryKeys, unwrapResponse, useApi } from '../../../api';
import type { Schemas } from '../../../api';
import { useToast } from '../../../components';

export function useAddPayee() {
  const { t } = useTranslation('payees');
  const api = useApi();
  const queryClient = useQueryClient();
  const { showToast } = useToast();
  return useMutation({
    mutationFn: (body: Schemas['CreatePayeeRequest']) =>
      unwrapResponse(api.POST('/payees', { body })),
    onSuccess() {
      queryClient.invalidateQueries({ queryKey: queryKeys.payees });
      showToast(t('add.done'));
    },
  });
}
