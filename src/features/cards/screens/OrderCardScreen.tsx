import { useTranslation } from 'react-i18next';
import * as z from 'zod/mini';
import {
  EMPTY_ADDRESS,
  FormAddressFields,
  FormScreen,
  ScreenIntro,
  addressSchema,
  useToast,
} from '../../../components';
import { useSchemaForm } from '../../../hooks';
import { useCurrentUser } from '../../account';
import { OrderSummary } from '../components/OrderSummary';
import { useOrderPhysicalCard } from '../hooks/usePhysicalCard';
import { useReturnToCardTab } from '../hooks/useReturnToCardTab';

const orderSchema = z.object({ address: addressSchema });

export function OrderCardScreen() {
  const { t } = useTranslation('cards', { keyPrefix: 'order' });
  const user = useCurrentUser();
  const { showToast } = useToast();
  const orderCard = useOrderPhysicalCard();
  const returnToCardTab = useReturnToCardTab();

  const schemaForm = useSchemaForm({
    schema: orderSchema,
    defaultValues: { address: user.address ?? EMPTY_ADDRESS },
    async onSubmit({ address }) {
      await orderCard.mutateAsync(address, {
        onSuccess: (card) => returnToCardTab(card.id),
      });
      showToast(t('ordered'));
    },
  });

  return (
    <FormScreen schemaForm={schemaForm} submitLabel={t('submit')}>
      <ScreenIntro title={t('introTitle')} message={t('introMessage')} />
      <FormAddressFields />
      <OrderSummary />
    </FormScreen>
  );
}
