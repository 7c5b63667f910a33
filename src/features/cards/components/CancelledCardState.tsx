import CreditCard from 'lucide-react-native/icons/credit-card';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components';
import { useReturnToCardTab } from '../hooks/useReturnToCardTab';

export function CancelledCardState() {
  const { t } = useTranslation('cards', { keyPrefix: 'notFound' });
  const returnToCardTab = useReturnToCardTab();
  return (
    <EmptyState
      icon={CreditCard}
      title={t('title')}
      message={t('message')}
      action={{ label: t('action'), onPress: returnToCardTab }}
    />
  );
}
