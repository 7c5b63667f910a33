import { useTranslation } from 'react-i18next';
import { AppText, MoneyText } from '../../../components';
import { tw } from '../../../theme';
import { HOME_CURRENCY } from '../../../utils/currencies';
import { formatSignedMoney } from '../../../utils/money';
import {
  affectsBalance,
  getAmountColor,
  getDisplayAmounts,
  isVoided,
} from '../transactionAmounts';
import type { Transaction } from '../types';

interface TransactionRowAmountsProps {
  transaction: Transaction;
  prefersWalletAmount?: boolean;
}

export function TransactionRowAmounts({
  transaction,
  prefersWalletAmount,
}: TransactionRowAmountsProps) {
  const { t } = useTranslation('transactions');
  const { cashback } = transaction;
  const { primary, secondary } = getDisplayAmounts(transaction, {
    prefersWalletAmount,
  });
  const hasCashback = cashback !== null && cashback.state !== 'reversed';

  return (
    <>
      <MoneyText
        {...primary}
        isSigned={affectsBalance(transaction)}
        color={getAmountColor(transaction)}
        style={isVoided(transaction) && tw`line-through`}
      />
      {hasCashback && (
        <AppText variant="caption" color="success" style={tw`tabular-nums`}>
          {t('cashbackEarned', {
            amount: formatSignedMoney(cashback.amountAUD, HOME_CURRENCY),
          })}
        </AppText>
      )}
      {secondary && !hasCashback && (
        <MoneyText
          {...secondary}
          isSigned
          variant="caption"
          color="text-muted"
        />
      )}
    </>
  );
}
