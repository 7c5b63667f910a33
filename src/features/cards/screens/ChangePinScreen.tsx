import { useTranslation } from 'react-i18next';
import { FormScreen, ScreenIntro, useToast } from '../../../components';
import { useSchemaForm } from '../../../hooks';
import type { StackScreenProps } from '../../../navigation/routes';
import { ResetRestrictionNotice } from '../../account';
import { CardRow } from '../components/CardRow';
import { PinFields } from '../components/PinFields';
import { useCard } from '../hooks/useCards';
import { useChangePin } from '../hooks/usePhysicalCard';
import { pinChangeSchema } from '../pinSchemas';

export function ChangePinScreen({
  navigation,
  route,
}: StackScreenProps<'ChangePin'>) {
  const { t } = useTranslation('cards', { keyPrefix: 'pin' });
  const { showToast } = useToast();
  const card = useCard(route.params.cardId);
  const changePin = useChangePin(route.params.cardId);

  const schemaForm = useSchemaForm({
    schema: pinChangeSchema,
    defaultValues: { pin: '', pinConfirmation: '' },
    async onSubmit({ pin }) {
      await changePin.mutateAsync(pin, {
        onSuccess: () => navigation.goBack(),
      });
      showToast(t('changed'));
    },
  });

  return (
    <FormScreen schemaForm={schemaForm} submitLabel={t('submit')}>
      <ScreenIntro title={t('introTitle')} message={t('introMessage')} />
      <ResetRestrictionNotice restrictedAction="pinChange" />
      {card && <CardRow card={card} />}
      <PinFields onSubmit={schemaForm.submit} />
    </FormScreen>
  );
}
