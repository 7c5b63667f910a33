import { useTranslation } from 'react-i18next';
import { DetailRow, ReceiptScreen } from '../../../components';
import type { StackScreenProps } from '../../../navigation/routes';
import { PaymentReceiptRows } from '../../send';

export function ShareReceiptScreen({
  route,
}: StackScreenProps<'ShareReceipt'>) {
  const { t } = useTranslation('splits');
  const { share, payment } = route.params.sharePayment;

  return (
    <ReceiptScreen
      headline={t('pay.receiptHeadline', { name: share.ownerName })}
      amount={payment.amount}
      currency={payment.currency}
      receipt={payment}
    >
      <DetailRow label={t('pay.purpose')} value={share.title} />
      <PaymentReceiptRows payment={payment} />
    </ReceiptScreen>
  );
}
