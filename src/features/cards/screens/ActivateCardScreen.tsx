import { useTranslation } from 'react-i18next';
import { FormScreen, ScreenIntro } from '../../../components';
import { useSchemaForm, useToast } from '../../../hooks';
import type { StackScreenProps } from '../../../navigation/routes';
import { FourDigitField } from '../components/FourDigitField';
import { PinFields } from '../components/PinFields';
import { useActivateCard } from '../hooks/usePhysicalCard';
import { useReturnToCardTab } from '../hooks/useReturnToCardTab';
import { activationSchema } from '../pinSchemas';

export function ActivateCardScreen({
  route,
}: StackScreenProps<'ActivateCard'>) {
  const { t } = useTranslation('cards', { keyPrefix: 'activation' });
  const { showToast } = useToast();
  const activateCard = useActivateCard(route.params.cardId);
  const returnToCardTab = useReturnToCardTab();

  const schemaForm = useSchemaForm({
    schema: activationSchema,
    defaultValues: { last4: '', pin: '', pinConfirmation: '' },
    async onSubmit({ last4, pin }) {
      await activateCard.mutateAsync(
        { last4, pin },
        {
          onSuccess(card) {
            showToast(t('activated'));
            returnToCardTab(card.id);
          },
        }
      );
    },
  });

  return (
    <FormScreen schemaForm={schemaForm} submitLabel={t('action')}>
      <ScreenIntro title={t('introTitle')} message={t('introMessage')} />
      <FourDigitField
        name="last4"
        nextFieldName="pin"
        label={t('last4')}
        autoFocus
      />
      <PinFields onSubmit={schemaForm.submit} />
    </FormScreen>
  );
}
