import { useTranslation } from 'react-i18next';
import { DetailRow, MoneyRow, RowGroup } from '../../../components';
import { isCredit, isUnpostedRefund } from '../transactionAmounts';
import type { TransactionDetail } from '../types';
import { WalletAmountRow } from './WalletAmountRow';

interface TransferRowsProps {
  transaction: TransactionDetail;
}

/** The details of a load, send, share payment, refund or cash back payment. */
export function TransferRows({ transaction }: TransferRowsProps) {
  const { t } = useTranslation(['transactionDetail', 'transactions', 'common']);
  const { counterpartyName, kind, merchantName, reference } = transaction;
  const isIncoming = isCredit(transaction);
  const debitLabel = t(kind === 'refund' ? 'rows.takenFrom' : 'rows.paidFrom');

  return (
    <RowGroup>
      <DetailRow
        label={t('rows.kind')}
        value={t(`transactions:kinds.${kind}`)}
      />
      {counterpartyName !== null && (
        <DetailRow
          label={t(isIncoming ? 'rows.sender' : 'rows.recipient')}
          value={counterpartyName}
        />
      )}
      {merchantName !== null && (
        <DetailRow label={t('rows.merchant')} value={merchantName} />
      )}
      {reference !== null && (
        <DetailRow label={t('rows.reference')} value={reference} />
      )}
      {!isUnpostedRefund(transaction) && (
        <WalletAmountRow
          label={isIncoming ? t('rows.addedTo') : debitLabel}
          amount={transaction.amount}
          currency={transaction.currency}
        />
      )}
      <MoneyRow label={t('common:receipt.fee')} amount="0" />
    </RowGroup>
  );
}
