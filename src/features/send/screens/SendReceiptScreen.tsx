import { useTranslation } from 'react-i18next';
import { DetailRow, ReceiptScreen } from '../../../components';
import type { ButtonProps } from '../../../components';
import { useToast } from '../../../hooks';
import type { StackScreenProps } from '../../../navigation/routes';
import { PayoutReviewNotice } from '../components/PayoutReviewNotice';
import { PaymentReceiptRows } from '../components/PaymentReceiptRows';
import { useAddPayee } from '../hooks/usePayees';

export function SendReceiptScreen({ route }: StackScreenProps<'SendReceipt'>) {
  const { t } = useTranslation('send');
  const { showErrorToast } = useToast();
  const addPayee = useAddPayee();
  const { payment } = route.params;
  const { payee, state, currency, reference, reviewReason } = payment;
  const isPending = state === 'pending';

  function buildSaveAction(): ButtonProps | undefined {
    const { kind, mobile, isSaved } = payee;
    if (mobile === null || isSaved || addPayee.isSuccess) {
      return undefined;
    }
    return {
      label: t('receipt.savePayee'),
      isLoading: addPayee.isPending,
      requiresConnection: true,
      onPress: () =>
        addPayee.mutateAsync({ kind, mobile }).catch(showErrorToast),
    };
  }

  return (
    <ReceiptScreen
      headline={t(`receipt.${reviewReason ? 'inReview' : state}`, {
        name: payee.name,
      })}
      amount={payment.amount}
      currency={currency}
      receipt={payment}
      isPending={isPending}
      suggestion={reviewReason && <PayoutReviewNotice reason={reviewReason} />}
      secondaryAction={buildSaveAction()}
    >
      {isPending && (
        <DetailRow
          label={t('receipt.status')}
          value={t('receipt.pendingStatus')}
          valueColor="accent"
        />
      )}
      {reference !== '' && (
        <DetailRow label={t('review.reference')} value={reference} />
      )}
      <PaymentReceiptRows payment={payment} />
    </ReceiptScreen>
  );
}
