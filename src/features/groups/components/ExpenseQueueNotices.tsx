import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useIsOffline } from '../../../api';
import { Notice } from '../../../components';
import { useExpenseQueue } from '../hooks/useExpenseQueue';
import { QueuedReceiptNotice } from './QueuedReceiptNotice';

/** Reports rejected and unsent expenses on Home, whose figures exclude them. */
export function ExpenseQueueNotices() {
  const { t } = useTranslation('expenses');
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const { queuedExpenses, queuedReceipts } = useExpenseQueue();
  const reasons = queuedExpenses.flatMap(
    ({ rejectionReason }) => rejectionReason ?? []
  );
  const unsentCount = queuedExpenses.length - reasons.length;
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
      {isOffline && unsentCount > 0 && (
        <Notice
          message={t('queue.unsentNotice', { count: unsentCount })}
          action={{
            label: t('queue.unsentNoticeAction', { count: unsentCount }),
            onPress: () => navigation.navigate('Splits'),
          }}
        />
      )}
      {rejectedReceipt && <QueuedReceiptNotice expense={rejectedReceipt} />}
    </>
  );
}
