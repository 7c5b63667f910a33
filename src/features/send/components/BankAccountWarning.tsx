import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components';

export function BankAccountWarning() {
  const { t } = useTranslation('payees', { keyPrefix: 'bankWarning' });
  return <Notice color="warning" title={t('title')} message={t('message')} />;
}
