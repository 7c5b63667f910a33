import { useTranslation } from 'react-i18next';
import { BankAccountRows, DetailRow } from '../../../components';
import { formatShortDate } from '../../../utils/dates';

interface WithdrawalAccountRowsProps {
  /** Null if the payout waits for an operator. */
  arrivesOn: string | null;
  accountName: string;
  bsb: string;
  accountNumber: string;
}

/** When and where a withdrawal arrives. */
export function WithdrawalAccountRows({
  arrivesOn,
  accountName,
  ...accountNumbers
}: WithdrawalAccountRowsProps) {
  const { t } = useTranslation(['send', 'payees', 'withdraw']);
  return (
    <>
      <DetailRow
        label={t('review.arrival')}
        value={
          arrivesOn === null
            ? t('review.arrivals.afterReview')
            : t('withdraw:review.expectedBy', {
                date: formatShortDate(arrivesOn),
              })
        }
      />
      <DetailRow label={t('payees:fields.name')} value={accountName} />
      <BankAccountRows {...accountNumbers} />
    </>
  );
}
