import { useTranslation } from 'react-i18next';
import { useIsOffline } from '../../../api';
import { Notice } from '../../../components';
import { useToast } from '../../../hooks';
import { useExpenseQueue } from '../hooks/useExpenseQueue';
import type { QueuedExpense } from '../hooks/useExpenseQueue';

interface QueuedReceiptNoticeProps {
  /** A saved expense whose receipt the server does not have. */
  expense: QueuedExpense;
}

export function QueuedReceiptNotice({
  expense: { request, rejectionReason },
}: QueuedReceiptNoticeProps) {
  const { t } = useTranslation('expenses');
  const isOffline = useIsOffline();
  const { showErrorToast } = useToast();
  const { discardReceipt } = useExpenseQueue();

  if (rejectionReason === undefined) {
    return (
      <Notice message={t(isOffline ? 'receipt.waiting' : 'receipt.sending')} />
    );
  }
  return (
    <Notice
      color="warning"
      title={t('receipt.rejected', { title: request.title })}
      message={rejectionReason}
      action={{
        label: t('receipt.dismiss'),
        onPress: () => discardReceipt(request.id).catch(showErrorToast),
      }}
    />
  );
}
