import { useTranslation } from 'react-i18next';
import { unwrapResponse, useApi } from '../../../api';
import type { Schemas } from '../../../api';
import { HOME_CURRENCY } from '../../../utils/currencies';
import { formatMoney } from '../../../utils/money';
import { useMoneyAction } from '../../money-actions';

/** `onSuccess` receives the receipt, or the status of a load that the bank has challenged. */
export function useLoadAction(
  onSuccess: (result: Schemas['Load'] | Schemas['LoadStatus']) => void
) {
  const { t } = useTranslation('load');
  const api = useApi();
  return useMoneyAction({
    sendRequest: (body: Schemas['CreateLoadRequest'], { header }) =>
      unwrapResponse(
        api.POST('/loads', {
          params: { header },
          body: { ...body, supportsChallenge: true },
        })
      ),
    describeAction: ({ amount }) =>
      t('description', { amount: formatMoney(amount, HOME_CURRENCY) }),
    onSuccess,
  });
}
