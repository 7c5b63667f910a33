import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import {
  PERSISTED,
  invalidateResources,
  queryKeys,
  unwrapResponse,
  useApi,
} from '../../../api';
import type { Schemas } from '../../../api';
import { useToast } from '../../../hooks';
import type { PayeeLists } from '../payeeSelectors';

export function usePayees() {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.payees,
    async queryFn(): Promise<PayeeLists> {
      const [saved, recent] = await Promise.all([
        unwrapResponse(api.GET('/payees')),
        unwrapResponse(api.GET('/payees/recent')),
      ]);
      return { saved, recent };
    },
    meta: PERSISTED,
  });
}

export function useAddPayee() {
  const { t } = useTranslation('payees');
  const api = useApi();
  const queryClient = useQueryClient();
  const { showToast } = useToast();
  return useMutation({
    mutationFn: (body: Schemas['CreatePayeeRequest']) =>
      unwrapResponse(api.POST('/payees', { body })),
    onSuccess() {
      invalidateResources(queryClient, ['payees']);
      showToast(t('add.done'));
    },
  });
}

export function useRemovePayee() {
  const { t } = useTranslation('payees');
  const api = useApi();
  const queryClient = useQueryClient();
  const { showToast, showErrorToast } = useToast();
  return useMutation({
    mutationFn: (id: string) =>
      unwrapResponse(api.DELETE('/payees/{id}', { params: { path: { id } } })),
    onSuccess: () => showToast(t('remove.done')),
    onError: showErrorToast,
    onSettled: () => invalidateResources(queryClient, ['payees']),
  });
}
