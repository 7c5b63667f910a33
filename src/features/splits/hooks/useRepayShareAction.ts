import { useTranslation } from 'react-i18next';
import { unwrapResponse, useApi } from '../../../api';
import type { Schemas } from '../../../api';
import type { StackRoutes } from '../../../navigation/routes';
import { formatMoney } from '../../../utils/money';
import { useMoneyAction } from '../../money-actions';
import { getParticipantLabel } from '../shareLabels';

export function useRepayShareAction(
  { split, share }: StackRoutes['RepayShare'],
  onSuccess: (payment: Schemas['Payment']) => void
) {
  const { t } = useTranslation('send');
  const api = useApi();
  return useMoneyAction({
    sendRequest: ({ quoteId }: { quoteId?: string }, { header, stepUpProof }) =>
      unwrapResponse(
        api.POST('/split-shares/{id}/repay', {
          params: { header, path: { id: share.id } },
          body: { expectedAmount: share.repaymentDue, quoteId, stepUpProof },
        })
      ),
    describeAction: () =>
      t('description', {
        amount: formatMoney(share.repaymentDue, split.currency),
        name: getParticipantLabel(share),
      }),
    onSuccess,
  });
}
