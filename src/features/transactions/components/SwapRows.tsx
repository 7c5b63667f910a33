import Big from 'big.js';
import { useTranslation } from 'react-i18next';
import { DetailRow, MoneyRow, RowGroup } from '../../../components';
import { formatRate } from '../../../utils/money';
import { getDisplayAmounts, isCredit } from '../transactionAmounts';
import type { TransactionDetail } from '../types';
import { StatusRow } from './StatusRow';

interface SwapRowsProps {
  transaction: TransactionDetail;
}

export function SwapRows({ transaction }: SwapRowsProps) {
  const { t } = useTranslation(['transactionDetail', 'common']);
  const { primary, secondary = primary } = getDisplayAmounts(transaction);
  const [sold, bought] = isCredit(transaction)
    ? [secondary, primary]
    : [primary, secondary];

  return (
    <RowGroup>
      <StatusRow transaction={transaction} />
      <MoneyRow
        label={t('rows.sold')}
        amount={Big(sold.amount).abs()}
        currency={sold.currency}
      />
      <MoneyRow label={t('rows.bought')} {...bought} />
      {transaction.rate !== null && (
        <DetailRow
          label={t('rows.rate')}
          value={formatRate(transaction.rate, sold.currency, bought.currency)}
        />
      )}
      <MoneyRow label={t('common:receipt.fee')} amount="0" />
    </RowGroup>
  );
}
