import { useTranslation } from 'react-i18next';
import { DetailRow, RowGroup } from '../../../components';
import { formatDateTime } from '../../../utils/dates';
import type { TransactionDetail } from '../types';

interface ReceiptRowsProps {
  transaction: TransactionDetail;
}

export function ReceiptRows({ transaction }: ReceiptRowsProps) {
  const { t } = useTranslation(['common', 'transactionDetail']);
  const { card, createdAt, receiptNumber } = transaction;
  const maskedNumber = card?.last4
    ? ` ${t('card.maskedNumber', { last4: card.last4 })}`
    : '';

  return (
    <RowGroup>
      {card && (
        <DetailRow
          label={t('transactionDetail:rows.card')}
          value={t(`card.${card.type}`) + maskedNumber}
        />
      )}
      <DetailRow label={t('receipt.date')} value={formatDateTime(createdAt)} />
      <DetailRow label={t('receipt.number')} value={receiptNumber} />
    </RowGroup>
  );
}
