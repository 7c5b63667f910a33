import { useTranslation } from 'react-i18next';
import { DetailRow, RetryRow, RowGroup } from '../../../components';
import { formatDateTime } from '../../../utils/dates';
import type { Transaction } from '../types';
import { AnnotationRow, hasAnnotation } from './annotations/AnnotationRow';
import { CashbackRow } from './CashbackRow';
import { CategoryRow } from './CategoryRow';
import { DescriptorRow, LocationRow } from './MerchantRows';
import { StatusRow } from './StatusRow';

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
      {(hasAnnotation(transaction) || cashback) && (
        <RowGroup>
          {hasAnnotation(transaction) && <AnnotationRow {...transaction} />}
          {cashback && <CashbackRow cashback={cashback} />}
        </RowGroup>
      )}
      <RowGroup>
        <StatusRow transaction={transaction} />
        {declineReason !== null && (
          <DetailRow
            label={t('rows.declineReason')}
            value={t(`declines.${declineReason}.title`)}
          />
        )}
        {kind === 'card_purchase' && (
          <>
            <CategoryRow transaction={transaction} isEditable={false} />
            <LocationRow transaction={transaction} />
          </>
        )}
        {reference !== null && (
          <DetailRow label={t('rows.reference')} value={reference} />
        )}
        <DetailRow
          label={t('common:receipt.date')}
          value={formatDateTime(createdAt)}
        />
        <DescriptorRow transaction={transaction} />
      </RowGroup>
      <RowGroup>
        <RetryRow title={t('detailUnavailable')} onRetry={onRetry} />
      </RowGroup>
    </>
  );
}
