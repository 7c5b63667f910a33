import { View } from 'react-native';
import { AppText, LargeAmount } from '../../../components';
import { useTheme } from '../../../theme';
import { HOME_CURRENCY } from '../../../utils/currencies';
import { formatRecentTime } from '../../../utils/dates';
import { formatMoney } from '../../../utils/money';
import {
  affectsBalance,
  getAmountColor,
  getDisplayAmounts,
} from '../transactionAmounts';
import { getTransactionTitle } from '../transactionLabels';
import type { Transaction } from '../types';
import { TransactionBadge } from './TransactionBadge';

interface TransactionSummaryProps {
  transaction: Transaction;
}

/** Such as "$184.00 · Tokyo · 7 Feb, 8:12 pm". */
function formatCaption(transaction: Transaction): string {
  const { valueAUD } = transaction;
  const isForeign =
    getDisplayAmounts(transaction).primary.currency !== HOME_CURRENCY;
  return [
    isForeign &&
      affectsBalance(transaction) &&
      valueAUD !== null &&
      formatMoney(valueAUD, HOME_CURRENCY),
    transaction.merchantCity,
    formatRecentTime(transaction.createdAt),
  ]
    .filter(Boolean)
    .join(' · ');
}

export function TransactionSummary({ transaction }: TransactionSummaryProps) {
  const { tw } = useTheme();

  return (
    <View style={tw`items-center pb-1`}>
      <TransactionBadge transaction={transaction} size={64} />
      <AppText role="heading" variant="section" style={tw`mt-3 text-center`}>
        {getTransactionTitle(transaction)}
      </AppText>
      <LargeAmount
        {...getDisplayAmounts(transaction).primary}
        isSigned={affectsBalance(transaction)}
        color={getAmountColor(transaction)}
      />
      <AppText variant="caption" color="text-muted" style={tw`text-center`}>
        {formatCaption(transaction)}
      </AppText>
    </View>
  );
}
