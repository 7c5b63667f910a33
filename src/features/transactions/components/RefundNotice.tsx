import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components';
import { isCredit, isVoided } from '../transactionAmounts';
import type { TransactionDetail } from '../types';

type NoticeName =
  'announced' | 'cancelled' | 'excess' | 'returned' | 'takenBack' | 'unmatched';

interface RefundNoticeProps {
  transaction: TransactionDetail;
}

function getNoticeName(transaction: TransactionDetail): NoticeName | null {
  switch (transaction.creditKind) {
    case 'announced':
      return isVoided(transaction) ? 'cancelled' : 'announced';
    case 'in_review':
      if (isVoided(transaction)) {
        return 'returned';
      }
      return transaction.purchaseTransactionId ? 'excess' : 'unmatched';
    case 'refund':
    case 'dispute':
    case null:
      return isCredit(transaction) ? null : 'takenBack';
  }
}

/** Explains a refund that has not reached the wallet, or has left it again. */
export function RefundNotice({ transaction }: RefundNoticeProps) {
  const { t } = useTranslation('transactionDetail', { keyPrefix: 'refunds' });
  const name = getNoticeName(transaction);
  return (
    name && (
      <Notice
        color={isVoided(transaction) ? 'accent' : 'warning'}
        title={t(`${name}.title`)}
        message={t(`${name}.message`)}
      />
    )
  );
}
