import { useTranslation } from 'react-i18next';
import { DetailRow, RetryRow, RowGroup } from '../../../components';
import { formatDateTime } from '../../../utils/dates';
import type { Transaction } from '../types';
import { CashbackPanel } from './CashbackPanel';
import { MerchantRows } from './MerchantRows';

interface CachedTransactionPanelsProps {
  transaction: Transaction;
  onRetry: () => void;
}

/** The cached list's fields of a transaction whose detail failed to load. */
export function CachedTransactionPanels({
  transaction,
  onRetry,
}: CachedTransactionPanelsProps) {
  const { t } = useTranslation(['transactionDetail', 'common']);
  const { cashback, createdAt, declineReason, kind, reference } = transaction;

  return (
    <>
      {cashback && <CashbackPanel cashback={cashback} />}
      <RowGroup>
        {declineReason !== null && (
          <DetailRow
            label={t('rows.declineReason')}
            value={t(`declines.${declineReason}.title`)}
          />
        )}
        {kind === 'card_purchase' && <MerchantRows transaction={transaction} />}
        {reference !== null && (
          <DetailRow label={t('rows.reference')} value={reference} />
        )}
        <DetailRow
          label={t('common:receipt.date')}
          value={formatDateTime(createdAt)}
        />
      </RowGroup>
      <RowGroup>
        <RetryRow title={t('detailUnavailable')} onRetry={onRetry} />
      </RowGroup>
    </>
  );
}
