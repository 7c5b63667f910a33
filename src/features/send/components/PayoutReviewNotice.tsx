import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components';

interface PayoutReviewNoticeProps {
  reason: string;
}

export function PayoutReviewNotice({ reason }: PayoutReviewNoticeProps) {
  const { t } = useTranslation('send', { keyPrefix: 'payoutReview' });
  return <Notice title={t('title')} message={t('message', { reason })} />;
}
