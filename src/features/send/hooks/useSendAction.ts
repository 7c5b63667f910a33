import { useTranslation } from 'react-i18next';
import { unwrapResponse, useApi } from '../../../api';
import type { Schemas } from '../../../api';
import type { StackRoutes } from '../../../navigation/routes';
import { formatMoney } from '../../../utils/money';
import { useMoneyAction } from '../../money-actions';

export type SendOrder = StackRoutes['SendReview'] & { quoteId?: string };

export function useSendAction(
  onSuccess: (payment: Schemas['Payment']) => void
) {
  const { t } = useTranslation('send');
  const api = useApi();
  return useMoneyAction({
    sendRequest: ({ payee, ...fields }: SendOrder, { header, stepUpProof }) =>
      unwrapResponse(
        api.POST('/sends', {
          params: { header },
          // Sends `payeeId`, because a mobile number can move to another account after the review.
          body: { payeeId: payee.id, ...fields, stepUpProof },
        })
      ),
    describeAction: ({ payee, amount, currency }) =>
      t('description', {
        amount: formatMoney(amount, currency),
        name: payee.name,
      }),
    onSuccess,
  });
}
