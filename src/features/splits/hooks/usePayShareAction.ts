import { useTranslation } from 'react-i18next';
import { unwrapResponse, useApi } from '../../../api';
import type { Schemas } from '../../../api';
import type { StackRoutes } from '../../../navigation/routes';
import { formatMoney } from '../../../utils/money';
import { useMoneyAction } from '../../money-actions';

export function usePayShareAction(
  { split, share }: StackRoutes['PayShare'],
  onSuccess: (sharePayment: Schemas['SharePayment']) => void
) {
  const { t } = useTranslation('splits');
  const api = useApi();
  return useMoneyAction({
    sendRequest: ({ quoteId }: { quoteId?: string }, { header, stepUpProof }) =>
      unwrapResponse(
        api.POST('/split-shares/{id}/pay', {
          params: { header, path: { id: share.id } },
          body: { expectedAmount: share.amount, quoteId, stepUpProof },
        })
      ),
    describeAction: () =>
      t('pay.description', {
        amount: formatMoney(share.amount, split.currency),
        title: split.title,
      }),
    onSuccess,
  });
}
