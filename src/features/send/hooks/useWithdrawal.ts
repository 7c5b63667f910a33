import { useTranslation } from 'react-i18next';
import { unwrapResponse, useApi } from '../../../api';
import type { Schemas } from '../../../api';
import { HOME_CURRENCY } from '../../../utils/currencies';
import { formatMoney } from '../../../utils/money';
import { useMoneyAction } from '../../money-actions';
import { useTimedQuote } from '../../swap';
import type { WithdrawalSelection } from '../withdrawalSelection';

/** Quotes `selection`, and provides the action that pays that quote. */
export function useWithdrawal(
  selection: WithdrawalSelection,
  onSuccess: (withdrawal: Schemas['Withdrawal']) => void
) {
  const { t } = useTranslation('withdraw');
  const api = useApi();
  const action = useMoneyAction({
    sendRequest: (
      body: Schemas['CreateWithdrawalRequest'],
      { header, stepUpProof }
    ) =>
      unwrapResponse(
        api.POST('/withdrawals', {
          params: { header },
          body: { ...body, stepUpProof },
        })
      ),
    describeAction: ({ amount }) =>
      t('description', { amount: formatMoney(amount, HOME_CURRENCY) }),
    onSuccess,
  });
  const quoteState = useTimedQuote({
    request: selection,
    fetchQuote: (body) =>
      unwrapResponse(api.POST('/withdrawal-quotes', { body })),
    redemption: action,
    outdatedErrorCodes: ['balance_changed', 'cap_exceeded'],
  });
  return { action, quoteState };
}
