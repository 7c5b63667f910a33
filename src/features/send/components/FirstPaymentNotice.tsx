import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components';

interface FirstPaymentNoticeProps {
  isOwnAccount?: boolean;
}

export function FirstPaymentNotice({ isOwnAccount }: FirstPaymentNoticeProps) {
  const { t } = useTranslation(['send', 'withdraw']);
  return (
    <Notice
      message={t(
        isOwnAccount ? 'withdraw:review.firstWithdrawal' : 'review.firstPayment'
      )}
    />
  );
}
