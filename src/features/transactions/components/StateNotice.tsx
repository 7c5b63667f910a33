import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components';
import { formatShortDate } from '../../../utils/dates';
import { formatMoney } from '../../../utils/money';
import type { TransactionDetail } from '../types';

interface StateNoticeProps {
  transaction: TransactionDetail;
}

/** Says where the money is while it is held or in transit, and after it has come back. */
export function StateNotice({ transaction }: StateNoticeProps) {
  const { t } = useTranslation('transactionDetail');
  const { currency, kind, payoutReturnReason, purchase, state } = transaction;

  if (purchase?.holdReleaseAt) {
    return (
      <Notice
        title={t('hold.title', {
          amount: formatMoney(purchase.heldAmount, currency),
        })}
        message={t('hold.message', {
          date: formatShortDate(purchase.holdReleaseAt),
        })}
      />
    );
  }
  if (kind === 'card_purchase' && state === 'reversed') {
    return (
      <Notice
        title={t('holdReleased.title')}
        message={t('holdReleased.message', { currency })}
      />
    );
  }
  if (kind === 'send' && state === 'pending') {
    return (
      <Notice
        title={t('payoutPending.title')}
        message={t('payoutPending.message')}
      />
    );
  }
  if (kind === 'send' && state === 'reversed') {
    return (
      <Notice
        color="warning"
        title={
          payoutReturnReason
            ? t('payoutReturned.titleWithReason', {
                reason: payoutReturnReason,
              })
            : t('payoutReturned.title')
        }
        message={t('payoutReturned.message')}
      />
    );
  }
  return null;
}
