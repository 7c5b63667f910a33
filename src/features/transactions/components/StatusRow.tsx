import { useTranslation } from 'react-i18next';
import { DetailRow } from '../../../components';
import { getStateLabel } from '../transactionLabels';
import type { Transaction } from '../types';

interface StatusRowProps {
  transaction: Transaction;
}

export function StatusRow({ transaction }: StatusRowProps) {
  const { t } = useTranslation('transactionDetail');
  const { label, color } = getStateLabel(transaction);
  return (
    <DetailRow label={t('rows.status')} value={label} valueColor={color} />
  );
}
