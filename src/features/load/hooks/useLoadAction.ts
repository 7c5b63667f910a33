import { useTranslation } from 'react-i18next';
import { unwrapResponse, useApi } from '../../../api';
import type { Schemas } from '../../../api';
import { HOME_CURRENCY } from '../../../utils/currencies';
import { formatMoney } from '../../../utils/money';
import { useMoneyAction } from '../../money-actions';

export function useLoadAction(onSuccess: (load: Schemas['Load']) => void) {
  const { t } = useTranslation('load');
  const api = useApi();
  return useMoneyAction({
    sendRequest: (body: Schemas['CreateLoadRequest'], { header }) =>
      unwrapResponse(api.POST('/loads', { params: { header }, body })),
    describeAction: ({ amount }) =>
      t('description', { amount: formatMoney(amount, HOME_CURRENCY) }),
    onSuccess: (result) => 'receiptNumber' in result && onSuccess(result),
  });
}
