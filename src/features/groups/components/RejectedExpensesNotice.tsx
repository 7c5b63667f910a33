import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components';
import { useExpenseQueue } from '../hooks/useExpenseQueue';
import { QueuedReceiptNotice } from './QueuedReceiptNotice';

/** Reports rejections on Home, because a queued expense can be sent from any screen. */
export function RejectedExpensesNotice() {
  const { t } = useTranslation('expenses');
  const navigation = useNavigation();
  const { queuedExpenses, queuedReceipts } = useExpenseQueue();
  const reasons = queuedExpenses.flatMap(
    ({ rejectionReason }) => rejectionReason ?? []
  );
  const rejectedReceipt = queuedReceipts.find(
    ({ rejectionReason }) => rejectionReason !== undefined
  );
  return (
    <>
      {reasons[0] !== undefined && (
        <Notice
          color="warning"
          title={t('queue.notice', { count: reasons.length })}
          message={reasons[0]}
          action={{
            label: t('queue.noticeAction'),
            onPress: () => navigation.navigate('Splits'),
          }}
        />
      )}
      {rejectedReceipt && <QueuedReceiptNotice expense={rejectedReceipt} />}
    </>
  );
}
