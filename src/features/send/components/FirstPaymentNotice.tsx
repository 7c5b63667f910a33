import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components';

export function FirstPaymentNotice() {
  const { t } = useTranslation('send');
  return <Notice message={t('review.firstPayment')} />;
}
