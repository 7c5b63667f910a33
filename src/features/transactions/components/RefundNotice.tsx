import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components';
import { isCredit, isVoided } from '../transactionAmounts';
import type { TransactionDetail } from '../types';

type NoticeName =
  | 'announced'
  | 'cancelled'
  | 'dispute'
  | 'excess'
  | 'recovery'
  | 'returned'
  | 'takenBack'
  | 'unmatched';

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
    case 'dispute':
    case 'recovery':
      return transaction.creditKind;
    case 'refund':
    case null:
      return isCredit(transaction) ? null : 'takenBack';
  }
}

/** Explains a dispute credit, or a refund that has not reached the wallet or has left it. */
export function RefundNotice({ transaction }: RefundNoticeProps) {
  const { t } = useTranslation('transactionDetail', { keyPrefix: 'refunds' });
  const name = getNoticeName(transaction);
  return (
    name && (
      <Notice
        color={
          name === 'dispute' || isVoided(transaction) ? 'accent' : 'warning'
        }
        title={t(`${name}.title`)}
        message={t(`${name}.message`)}
      />
    )
  );
}
