import { useTranslation } from 'react-i18next';
import { unwrapResponse, useApi } from '../../../api';
import type { Schemas } from '../../../api';
import { useMoneyAction } from '../../money-actions';
import { formatAbsoluteAUD } from '../balances';
import { getMemberName } from '../memberLabels';
import type { Group } from '../types';

export function usePayMemberAction(
  group: Group,
  onSuccess: (payment: Schemas['Payment']) => void
) {
  const { t } = useTranslation('send');
  const api = useApi();
  return useMoneyAction({
    sendRequest: (
      body: Schemas['SendGroupPaymentRequest'],
      { header, stepUpProof }
    ) =>
      unwrapResponse(
        api.POST('/groups/{id}/sends', {
          params: { header, path: { id: group.id } },
          body: { ...body, stepUpProof },
        })
      ),
    describeAction: ({ amountAUD, toMemberId }) =>
      t('description', {
        amount: formatAbsoluteAUD(amountAUD),
        name: getMemberName(group, toMemberId),
      }),
    onSuccess,
  });
}
