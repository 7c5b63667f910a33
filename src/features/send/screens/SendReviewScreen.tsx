import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../../components';
import type { StackScreenProps } from '../../../navigation/routes';
import { formatMoney } from '../../../utils/money';
import { MoneyActionButton } from '../../money-actions';
import { closeEarlierSteps } from '../closeEarlierSteps';
import { BankAccountWarning } from '../components/BankAccountWarning';
import { FirstPaymentNotice } from '../components/FirstPaymentNotice';
import { PayeeAvatar } from '../components/PayeeAvatar';
import { PaymentHeadline } from '../components/PaymentHeadline';
import { PayoutReviewNotice } from '../components/PayoutReviewNotice';
import { SendOrderDetails } from '../components/SendOrderDetails';
import { useSendAction } from '../hooks/useSendAction';
import { useReviewReason } from '../hooks/useSendLimits';

export function SendReviewScreen({
  navigation,
  route,
}: StackScreenProps<'SendReview'>) {
  const { t } = useTranslation('send');
  const order = route.params;
  const { payee, amount, currency } = order;
  const reviewReason = useReviewReason(order);
  const sendAction = useSendAction((payment) => {
    navigation.dispatch(closeEarlierSteps);
    navigation.replace('SendReceipt', { payment });
  });

  // While the outcome is unknown, the earlier steps are closed to prevent a duplicate payment.
  const isOutcomeUnknown = sendAction.status === 'checking';
  useEffect(() => {
    if (isOutcomeUnknown) {
      navigation.dispatch(closeEarlierSteps);
    }
  }, [isOutcomeUnknown, navigation]);

  return (
    <Screen
      title={t('review.title')}
      footer={
        <MoneyActionButton
          action={sendAction}
          label={t('review.submit', { amount: formatMoney(amount, currency) })}
          onPress={() => sendAction.submit(order)}
        />
      }
    >
      <PaymentHeadline
        avatar={<PayeeAvatar payee={payee} size={64} />}
        headline={t('review.headline', { name: payee.name })}
        amount={amount}
        currency={currency}
      />
      {reviewReason && <PayoutReviewNotice reason={reviewReason} />}
      {payee.kind === 'bank' && <BankAccountWarning />}
      <SendOrderDetails order={order} needsReview={reviewReason !== null} />
      {payee.isNew && <FirstPaymentNotice />}
    </Screen>
  );
}
