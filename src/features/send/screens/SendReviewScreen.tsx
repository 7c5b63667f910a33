import { useTranslation } from 'react-i18next';
import { BankAccountRows, DetailRow } from '../../../components';
import type { StackScreenProps } from '../../../navigation/routes';
import { formatMobile } from '../../../utils/mobileNumbers';
import { formatMoney } from '../../../utils/money';
import { closeSteps, useCloseEarlierSteps } from '../../money-actions';
import { BankAccountWarning } from '../components/BankAccountWarning';
import { PayeeAvatar } from '../components/PayeeAvatar';
import { PaymentReview } from '../components/PaymentReview';
import { PayoutReviewNotice } from '../components/PayoutReviewNotice';
import { useSendAction } from '../hooks/useSendAction';
import { useReviewReason } from '../hooks/useSendLimits';

const EARLIER_STEPS = ['Send', 'SendAmount', 'SendByCode'] as const;

export function SendReviewScreen({
  navigation,
  route,
}: StackScreenProps<'SendReview'>) {
  const { t } = useTranslation('send');
  const order = route.params;
  const { payee, amount, currency, reference } = order;
  const reviewReason = useReviewReason(order);
  const sendAction = useSendAction((payment) => {
    navigation.dispatch(closeSteps(EARLIER_STEPS));
    navigation.replace('SendReceipt', { payment });
  });
  useCloseEarlierSteps(sendAction, EARLIER_STEPS);

  return (
    <PaymentReview
      title={t('review.title')}
      avatar={<PayeeAvatar payee={payee} size={64} />}
      headline={t('review.headline', { name: payee.name })}
      amount={amount}
      currency={currency}
      notice={
        <>
          {reviewReason && <PayoutReviewNotice reason={reviewReason} />}
          {payee.kind === 'bank' && <BankAccountWarning />}
        </>
      }
      isFirstPayment={payee.isNew}
      isOwnAccount={payee.isOwnAccount}
      action={sendAction}
      submitLabel={t('review.submit', {
        amount: formatMoney(amount, currency),
      })}
      onSubmit={(quoteId) => sendAction.submit({ ...order, quoteId })}
    >
      {payee.mobile !== null && (
        <DetailRow
          label={t('review.mobile')}
          value={formatMobile(payee.mobile)}
        />
      )}
      {payee.bsb !== null && payee.accountNumber !== null && (
        <BankAccountRows bsb={payee.bsb} accountNumber={payee.accountNumber} />
      )}
      {reference !== '' && (
        <DetailRow label={t('review.reference')} value={reference} />
      )}
      <DetailRow
        label={t('review.arrival')}
        value={t(
          `review.arrivals.${reviewReason ? 'afterReview' : payee.kind}`
        )}
      />
    </PaymentReview>
  );
}
