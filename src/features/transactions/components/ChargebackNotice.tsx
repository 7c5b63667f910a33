import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components';
import { isCredit } from '../transactionAmounts';
import type { TransactionDetail } from '../types';

interface ChargebackNoticeProps {
  transaction: TransactionDetail;
}

/** Explains a load row that debits the wallet. */
export function ChargebackNotice({ transaction }: ChargebackNoticeProps) {
  const { t } = useTranslation('transactionDetail', {
    keyPrefix: 'chargeback',
  });
  return isCredit(transaction) ? null : (
    <Notice color="warning" title={t('title')} message={t('message')} />
  );
}
