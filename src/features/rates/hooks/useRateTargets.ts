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
import { useMoneyAction } from '../../money-actions';

export type RateTarget = Schemas['RateTarget'];

export function useRateTargets() {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.rateTargets,
    queryFn: () => unwrapResponse(api.GET('/rate-targets')),
    meta: PERSISTED,
  });
}

export type RateTargetRequest = Schemas['CreateRateTargetRequest'];

/** A money action, because a target that was created twice would swap twice. */
export function useCreateRateTarget(onSuccess: () => void) {
  const { t } = useTranslation('rateTargets');
  const api = useApi();
  return useMoneyAction({
    sendRequest: (body: RateTargetRequest, { header }) =>
      unwrapResponse(api.POST('/rate-targets', { params: { header }, body })),
    describeAction: ({ fromCurrency, toCurrency }) =>
      t('description', { fromCurrency, toCurrency }),
    onSuccess,
  });
}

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
    onSettled: () => invalidateResources(queryClient, ['rate_targets']),
  });
}
