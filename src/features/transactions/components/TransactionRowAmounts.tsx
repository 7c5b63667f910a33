import { MoneyText } from '../../../components';
import { useTheme } from '../../../theme';
import { getRowAmounts, isVoided } from '../transactionAmounts';
import type { Transaction } from '../types';

interface TransactionRowAmountsProps {
  transaction: Transaction;
  prefersWalletAmount?: boolean;
}

export function TransactionRowAmounts({
  transaction,
  prefersWalletAmount,
}: TransactionRowAmountsProps) {
  const { tw } = useTheme();
  const { primary, secondary } = getRowAmounts(transaction, {
    prefersWalletAmount,
  });

  return (
    <>
      <MoneyText
        {...primary}
        style={isVoided(transaction) && tw`line-through`}
      />
      {secondary && (
        <MoneyText {...secondary} variant="caption" color="text-muted" />
      )}
    </>
  );
}
