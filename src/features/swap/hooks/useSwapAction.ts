import { useTranslation } from 'react-i18next';
import { unwrapResponse, useApi } from '../../../api';
import type { Schemas } from '../../../api';
import { formatMoney } from '../../../utils/money';
import { useMoneyAction } from '../../money-actions';

export function useSwapAction(onSuccess: (swap: Schemas['Swap']) => void) {
  const { t } = useTranslation('swap');
  const api = useApi();
  return useMoneyAction({
    sendRequest: (quote: Schemas['Quote'], { header }) =>
      unwrapResponse(
        api.POST('/swaps', { params: { header }, body: { quoteId: quote.id } })
      ),
    describeAction: (quote) =>
      t('description', {
        amount: formatMoney(quote.sellAmount, quote.fromCurrency),
        currency: quote.toCurrency,
      }),
    onSuccess,
  });
}
