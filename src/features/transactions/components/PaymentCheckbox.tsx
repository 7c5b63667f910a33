import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  ListRow,
  MoneyText,
  SelectionMark,
  Touchable,
} from '../../../components';
import { useTheme } from '../../../theme';
import { formatRelativeDay } from '../../../utils/dates';
import { getDisplayAmounts } from '../transactionAmounts';
import { getTransactionTitle } from '../transactionLabels';
import type { Transaction } from '../types';
import { TransactionBadge } from './TransactionBadge';

interface PaymentCheckboxProps {
  transaction: Transaction;
  isChecked: boolean;
  isDisabled: boolean;
  onPress: () => void;
}

export function PaymentCheckbox({
  transaction,
  isChecked,
  ...touchableProps
}: PaymentCheckboxProps) {
  const { t } = useTranslation('transactions');
  const { tw } = useTheme();
  const { amount, currency } = getDisplayAmounts(transaction).primary;
  const details = [
    transaction.merchantCity,
    transaction.state === 'pending'
      ? t('states.pending')
      : formatRelativeDay(transaction.createdAt),
  ];

  return (
    <Touchable role="checkbox" aria-checked={isChecked} {...touchableProps}>
      <ListRow
        title={getTransactionTitle(transaction)}
        maxTitleLines={2}
        subtitle={details.filter(Boolean).join(' · ')}
        leading={<TransactionBadge transaction={transaction} />}
        trailing={
          <View style={tw`flex-row flex-wrap items-center gap-x-3`}>
            <MoneyText amount={amount.replace('-', '')} currency={currency} />
            <SelectionMark isSelected={isChecked} />
          </View>
        }
      />
    </Touchable>
  );
}
