import { useTranslation } from 'react-i18next';
import { unwrapResponse, useApi } from '../../../api';
import type { Schemas } from '../../../api';
import { useMoneyAction } from '../../money-actions';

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
