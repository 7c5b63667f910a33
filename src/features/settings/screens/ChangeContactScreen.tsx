import { useTranslation } from 'react-i18next';
import {
  FormScreen,
  FormTextField,
  ScreenIntro,
  inputPresets,
} from '../../../components';
import { useSchemaForm } from '../../../hooks';
import type { StackScreenProps } from '../../../navigation/routes';
import { useCurrentUser } from '../../account';
import { contactDetailSchema, formatContact } from '../contactDetails';
import { useRequestContactChange } from '../hooks/useContactDetails';

export function ChangeContactScreen({
  navigation,
  route,
}: StackScreenProps<'ChangeContact'>) {
  const { t } = useTranslation(['personalDetails', 'common']);
  const { contactKind } = route.params;
  const { email, mobile } = useCurrentUser();
  const requestChange = useRequestContactChange();
  const schemaForm = useSchemaForm({
    schema: contactDetailSchema,
    defaultValues: { contactKind, email: '', mobile: '' },
    onSubmit: (contact) =>
      requestChange.mutateAsync(contact, {
        // Not called if the screen has closed.
        onSuccess: (oneTimeCode) =>
          navigation.navigate('ContactCode', {
            contactKind,
            recipient: formatContact(contact),
            oneTimeCode,
          }),
      }),
  });

  return (
    <FormScreen
      schemaForm={schemaForm}
      submitLabel={t('sendCode')}
      confirmsDiscard={false}
    >
      <ScreenIntro
        title={t(`${contactKind}.changeTitle`)}
        message={t(`${contactKind}.changeMessage`, {
          currentContact: formatContact({ contactKind, email, mobile }),
        })}
      />
      <FormTextField
        {...inputPresets[contactKind]}
        name={contactKind}
        label={t(`${contactKind}.field`)}
        hint={
          contactKind === 'mobile' ? t('common:fieldHints.mobile') : undefined
        }
        autoFocus
        onSubmitEditing={schemaForm.submit}
      />
    </FormScreen>
  );
}
