import { ListRow, MoneyText, RowGroup } from '../../../components';
import { formatRelativeDay } from '../../../utils/dates';
import { getDisplayAmounts } from '../transactionAmounts';
import { getTransactionTitle } from '../transactionLabels';
import type { Transaction } from '../types';
import { TransactionBadge } from './TransactionBadge';

interface DisputedTransactionRowProps {
  transaction: Transaction;
}

export function DisputedTransactionRow({
  transaction,
}: DisputedTransactionRowProps) {
  return (
    <RowGroup>
      <ListRow
        title={getTransactionTitle(transaction)}
        maxTitleLines={2}
        subtitle={formatRelativeDay(transaction.createdAt)}
        leading={<TransactionBadge transaction={transaction} />}
        trailing={<MoneyText {...getDisplayAmounts(transaction).primary} />}
      />
    </RowGroup>
  );
}
