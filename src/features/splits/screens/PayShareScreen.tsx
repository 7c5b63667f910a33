import { useTranslation } from 'react-i18next';
import { Avatar, DetailRow } from '../../../components';
import type { StackScreenProps } from '../../../navigation/routes';
import { PaymentReview } from '../../send';
import { usePayShareAction } from '../hooks/usePayShareAction';

export function PayShareScreen({
  navigation,
  route,
}: StackScreenProps<'PayShare'>) {
  const { t } = useTranslation('splits');
  const { split, share } = route.params;
  const payAction = usePayShareAction(route.params, (sharePayment) =>
    navigation.replace('ShareReceipt', { sharePayment })
  );

  return (
    <PaymentReview
      title={t('pay.title')}
      headerVariant="close"
      avatar={<Avatar name={split.ownerName} size={64} />}
      headline={t('pay.headline', { name: split.ownerName })}
      amount={share.amount}
      currency={split.currency}
      isFirstPayment={!split.hasPaidOwner}
      action={payAction}
      onSubmit={(quoteId) => payAction.submit({ quoteId })}
    >
      <DetailRow label={t('pay.purpose')} value={split.title} />
    </PaymentReview>
  );
}
