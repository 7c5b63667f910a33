import { useNavigation } from '@react-navigation/native';
import { isToday } from 'date-fns/isToday';
import { ListRow } from '../../../components';
import { formatRelativeDay, formatTime } from '../../../utils/dates';
import {
  getTransactionSubtitle,
  getTransactionTitle,
} from '../transactionLabels';
import type { Transaction } from '../types';
import { TransactionBadge } from './TransactionBadge';
import { TransactionRowAmounts } from './TransactionRowAmounts';

interface TransactionRowProps {
  transaction: Transaction;
  /** False below a heading that names the day. */
  showsDay?: boolean;
  /** Shows what the wallet paid above the merchant's price, for one wallet's history. */
  prefersWalletAmount?: boolean;
}

function formatDay(timestamp: string): string {
  const day = formatRelativeDay(timestamp);
  return isToday(timestamp) ? `${day}, ${formatTime(timestamp)}` : day;
}

export function TransactionRow({
  transaction,
  showsDay = true,
  prefersWalletAmount,
}: TransactionRowProps) {
  const navigation = useNavigation();
  const { id: transactionId, createdAt } = transaction;
  const subtitle = getTransactionSubtitle(transaction);
  const timeText = showsDay ? formatDay(createdAt) : formatTime(createdAt);

  return (
    <ListRow
      title={getTransactionTitle(transaction)}
      maxTitleLines={2}
      subtitle={subtitle?.label ?? timeText}
      subtitleColor={subtitle?.color}
      leading={<TransactionBadge transaction={transaction} />}
      trailing={
        <TransactionRowAmounts
          transaction={transaction}
          prefersWalletAmount={prefersWalletAmount}
        />
      }
      onPress={() =>
        navigation.navigate('TransactionDetail', { transactionId })
      }
    />
  );
}
