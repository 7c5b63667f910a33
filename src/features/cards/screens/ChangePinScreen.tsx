import { useTranslation } from 'react-i18next';
import { Button, FormScreen, Screen, ScreenIntro } from '../../../components';
import { useSchemaForm, useToast } from '../../../hooks';
import type { StackScreenProps } from '../../../navigation/routes';
import { ResetRestrictionNotice, useRestrictionEnd } from '../../account';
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
  const restrictionEnd = useRestrictionEnd();
  const changePin = useChangePin(route.params.cardId);

  const schemaForm = useSchemaForm({
    schema: pinChangeSchema,
    defaultValues: { pin: '', pinConfirmation: '' },
    async onSubmit({ pin }) {
      await changePin.mutateAsync(pin);
      showToast(t('changed'));
      navigation.goBack();
    },
  });

  if (restrictionEnd !== null) {
    return (
      <Screen
        title={t('title')}
        footer={
          <Button
            label={t('messageUs')}
            variant="secondary"
            onPress={() =>
              navigation.navigate('NewMessage', { topic: 'account' })
            }
          />
        }
      >
        {card && <CardRow card={card} />}
        <ResetRestrictionNotice restrictedAction="pinChange" />
      </Screen>
    );
  }
  return (
    <FormScreen schemaForm={schemaForm} submitLabel={t('submit')}>
      <ScreenIntro title={t('introTitle')} message={t('introMessage')} />
      {card && <CardRow card={card} />}
      <PinFields autoFocus onSubmit={schemaForm.submit} />
    </FormScreen>
  );
}
