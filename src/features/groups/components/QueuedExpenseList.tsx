import { useNavigation } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsOffline } from '../../../api';
import { IconBadge, ListRow, MoneyText, RowGroup } from '../../../components';
import type { QueuedExpense } from '../hooks/useExpenseQueue';
import { ListCaption } from './ListCaption';

interface QueuedExpenseListProps {
  expenses: QueuedExpense[];
}

function QueuedExpenseRow({
  request,
  receipt,
  rejectionReason,
}: QueuedExpense) {
  const { t } = useTranslation('expenses');
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const waitingKey = receipt ? 'queue.waitingWithReceipt' : 'queue.waiting';
  const rowProps = {
    title: request.title,
    maxTitleLines: 2,
    trailing: <MoneyText amount={request.amount} currency={request.currency} />,
    onPress: () => navigation.navigate('QueuedExpense', { request }),
  };

  return rejectionReason === undefined ? (
    <ListRow
      {...rowProps}
      subtitle={t(isOffline ? waitingKey : 'queue.sending')}
      leading={<IconBadge icon={CloudUpload} color="text-muted" />}
    />
  ) : (
    <ListRow
      {...rowProps}
      subtitle={t('queue.rejected', { reason: rejectionReason })}
      subtitleColor="danger"
      leading={<IconBadge icon={CircleAlert} color="danger" />}
    />
  );
}

/** Renders nothing if `expenses` is empty. */
export function QueuedExpenseList({ expenses }: QueuedExpenseListProps) {
  const { t } = useTranslation('expenses');
  if (expenses.length === 0) {
    return null;
  }
  return (
    <View>
      <ListCaption title={t('queue.title')} />
      <RowGroup>
        {expenses.map((expense) => (
          <QueuedExpenseRow key={expense.request.id} {...expense} />
        ))}
      </RowGroup>
    </View>
  );
}
