import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components';
import { useExpenseQueue } from '../hooks/useExpenseQueue';

/** Reports rejections on Home, because a queued expense can be sent from any screen. */
export function RejectedExpensesNotice() {
  const { t } = useTranslation('expenses');
  const navigation = useNavigation();
  const { queuedExpenses } = useExpenseQueue();
  const reasons = queuedExpenses.flatMap(
    ({ rejectionReason }) => rejectionReason ?? []
  );
  if (reasons[0] === undefined) {
    return null;
  }
  return (
    <Notice
      color="warning"
      title={t('queue.notice', { count: reasons.length })}
      message={reasons[0]}
      action={{
        label: t('queue.noticeAction'),
        onPress: () => navigation.navigate('Splits'),
      }}
    />
  );
}
