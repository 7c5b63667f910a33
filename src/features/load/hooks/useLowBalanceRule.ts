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
import { useStepUp } from '../../device-auth';

export type LowBalanceRule = Schemas['LowBalanceRule'];
export type AutoTopUp = Schemas['AutoTopUp'];

export function useLowBalanceRule() {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.lowBalanceRule,
    queryFn: () => unwrapResponse(api.GET('/low-balance-rule')),
    meta: PERSISTED,
  });
}

/** Shows a write's response at once, and refetches because a top-up can have followed it. */
function useStoreRule() {
  const queryClient = useQueryClient();
  return (rule: LowBalanceRule): void => {
    queryClient.setQueryData(queryKeys.lowBalanceRule, rule);
    invalidateResources(queryClient, ['funding_cards']);
  };
}

export function useSetAutoTopUp() {
  const { t } = useTranslation('autoTopUp');
  const api = useApi();
  const sendWithStepUp = useStepUp();
  const storeRule = useStoreRule();
  return (terms: Schemas['SetAutoTopUpRequest']) =>
    sendWithStepUp(
      (stepUpProof) =>
        unwrapResponse(
          api.PUT('/low-balance-rule/top-up', {
            body: { ...terms, stepUpProof },
          })
        ),
      t('form.stepUpTitle')
    ).then(storeRule);
}

export function useSetLowBalanceAlert() {
  const api = useApi();
  const storeRule = useStoreRule();
  return (body: Schemas['SetLowBalanceAlertRequest']) =>
    unwrapResponse(api.PUT('/low-balance-rule/alert', { body })).then(
      storeRule
    );
}

export function useDeleteLowBalanceRule() {
  const api = useApi();
  const storeRule = useStoreRule();
  const { showErrorToast } = useToast();
  return useMutation({
    mutationFn: () => unwrapResponse(api.DELETE('/low-balance-rule')),
    onSuccess: storeRule,
    onError: showErrorToast,
  });
}
