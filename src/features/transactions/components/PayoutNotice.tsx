import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components';
import { formatShortDate } from '../../../utils/dates';
import type { TransactionDetail } from '../types';

interface PayoutNoticeProps {
  transaction: TransactionDetail;
}

export function PayoutNotice({ transaction }: PayoutNoticeProps) {
  const { t } = useTranslation('transactionDetail');
  const { payoutReturnReason: reason, payoutReviewReason, state } = transaction;
  const { isWithdrawal, payoutArrivesOn } = transaction;

  if (payoutReviewReason) {
    const key = state === 'pending' ? 'payoutInReview' : 'payoutRejected';
    return (
      <Notice
        color={state === 'pending' ? 'accent' : 'warning'}
        title={t(`${key}.title`)}
        message={t(`${key}.message`, { reason: payoutReviewReason })}
      />
    );
  }
  if (state === 'pending') {
    return (
      <Notice
        title={t(
          isWithdrawal ? 'payoutPending.withdrawalTitle' : 'payoutPending.title'
        )}
        message={
          payoutArrivesOn
            ? t('payoutPending.messageWithDate', {
                date: formatShortDate(payoutArrivesOn),
              })
            : t('payoutPending.message')
        }
      />
    );
  }
  if (state === 'reversed') {
    return (
      <Notice
        color="warning"
        title={
          reason
            ? t('payoutReturned.titleWithReason', { reason })
            : t('payoutReturned.title')
        }
        message={t('payoutReturned.message')}
      />
    );
  }
  return null;
}
