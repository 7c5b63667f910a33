import { useTranslation } from 'react-i18next';
import { Avatar, DetailRow, MoneyRow } from '../../../components';
import type { StackScreenProps } from '../../../navigation/routes';
import { PaymentReview } from '../../send';
import { useRepayShareAction } from '../hooks/useRepayShareAction';
import { getParticipantLabel } from '../shareLabels';

export function RepayShareScreen({
  navigation,
  route,
}: StackScreenProps<'RepayShare'>) {
  const { t } = useTranslation('splits');
  const { split, share } = route.params;
  const name = getParticipantLabel(share);
  const repayAction = useRepayShareAction(route.params, (payment) =>
    navigation.replace('SendReceipt', { payment })
  );

  return (
    <PaymentReview
      title={t('repay.title')}
      headerVariant="close"
      avatar={<Avatar name={name} size={64} />}
      headline={t('repay.headline', { name })}
      amount={share.repaymentDue}
      currency={split.currency}
      action={repayAction}
      onSubmit={(quoteId) => repayAction.submit({ quoteId })}
    >
      <DetailRow label={t('pay.purpose')} value={split.title} />
      <MoneyRow
        label={t('repay.paidAmount')}
        amount={share.amount}
        currency={split.currency}
      />
    </PaymentReview>
  );
}
