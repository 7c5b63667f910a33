import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../api';
import { ScreenIntro } from '../../../components';
import { useToast } from '../../../hooks';
import { DeliveryForm } from '../components/DeliveryForm';
import { useOrderPhysicalCard } from '../hooks/usePhysicalCard';
import { useReturnToCardTab } from '../hooks/useReturnToCardTab';

export function OrderCardScreen() {
  const { t } = useTranslation('cards', { keyPrefix: 'order' });
  const { showToast } = useToast();
  const orderCard = useOrderPhysicalCard();
  const returnToCardTab = useReturnToCardTab();

  async function handleSubmit(address: Schemas['DeliveryAddressRequest']) {
    await orderCard.mutateAsync(address, {
      onSuccess(card) {
        showToast(t('ordered'));
        returnToCardTab(card.id);
      },
    });
  }

  return (
    <DeliveryForm submitLabel={t('submit')} onSubmit={handleSubmit}>
      <ScreenIntro title={t('introTitle')} message={t('introMessage')} />
    </DeliveryForm>
  );
}
