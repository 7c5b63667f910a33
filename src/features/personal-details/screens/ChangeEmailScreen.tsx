import { useTranslation } from 'react-i18next';
import * as z from 'zod/mini';
import {
  FormScreen,
  FormTextField,
  ScreenIntro,
  emailSchema,
  inputPresets,
} from '../../../components';
import { useSchemaForm } from '../../../hooks';
import type { StackScreenProps } from '../../../navigation/routes';
import { useCurrentUser } from '../../account';
import { useRequestEmailChange } from '../hooks/useRequestEmailChange';

const formSchema = z.object({ email: emailSchema });

export function ChangeEmailScreen({
  navigation,
}: StackScreenProps<'ChangeEmail'>) {
  const { t } = useTranslation('personalDetails');
  const user = useCurrentUser();
  const requestChange = useRequestEmailChange();
  const schemaForm = useSchemaForm({
    schema: formSchema,
    defaultValues: { email: '' },
    async onSubmit({ email }) {
      const oneTimeCode = await requestChange.mutateAsync(email);
      navigation.navigate('ContactCode', {
        contactKind: 'email',
        recipient: email,
        oneTimeCode,
      });
    },
  });

  return (
    <FormScreen
      schemaForm={schemaForm}
      submitLabel={t('sendCode')}
      confirmsDiscard={false}
    >
      <ScreenIntro
        title={t('email.changeTitle')}
        message={t('email.changeMessage', { email: user.email })}
      />
      <FormTextField
        {...inputPresets.email}
        name="email"
        label={t('email.field')}
        autoFocus
        onSubmitEditing={schemaForm.submit}
      />
    </FormScreen>
  );
}
