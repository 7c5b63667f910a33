import { View } from 'react-native';
import { AppText, LargeAmount, Pill } from '../../../components';
import { tw } from '../../../theme';
import {
  affectsBalance,
  getAmountColor,
  getDisplayAmounts,
} from '../transactionAmounts';
import { getStateLabel, getTransactionTitle } from '../transactionLabels';
import type { Transaction } from '../types';
import { TransactionBadge } from './TransactionBadge';

interface TransactionSummaryProps {
  transaction: Transaction;
}

export function TransactionSummary({ transaction }: TransactionSummaryProps) {
  return (
    <View style={tw`items-center pb-3`}>
      <TransactionBadge transaction={transaction} size={72} />
      <AppText role="heading" variant="section" style={tw`mt-3 text-center`}>
        {getTransactionTitle(transaction)}
      </AppText>
      <LargeAmount
        {...getDisplayAmounts(transaction).primary}
        isSigned={affectsBalance(transaction)}
        color={getAmountColor(transaction)}
      />
      <View style={tw`mt-1`}>
        <Pill {...getStateLabel(transaction)} />
      </View>
    </View>
  );
}
