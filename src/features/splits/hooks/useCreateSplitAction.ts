import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { queryKeys, unwrapResponse, useApi } from '../../../api';
import type { Schemas } from '../../../api';
import { useToast } from '../../../hooks';
import { formatMoney } from '../../../utils/money';
import { useMoneyAction } from '../../money-actions';
import type { Split } from '../types';

/** It moves no money, but runs as a money action so that a retry cannot request shares twice. */
export function useCreateSplitAction(onSuccess: (split: Split) => void) {
  const { t } = useTranslation('splits');
  const api = useApi();
  const queryClient = useQueryClient();
  const { showToast } = useToast();
  return useMoneyAction({
    sendRequest: (body: Schemas['CreateSplitRequest'], { header }) =>
      unwrapResponse(api.POST('/splits', { params: { header }, body })),
    describeAction: ({ title, total, currency }) =>
      t('create.description', { title, amount: formatMoney(total, currency) }),
    onSuccess(split) {
      queryClient.setQueryData(queryKeys.split(split.id), split);
      showToast(t('create.done'));
      onSuccess(split);
    },
  });
}
