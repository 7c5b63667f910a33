import { useTranslation } from 'react-i18next';
import * as z from 'zod/mini';
import {
  FormScreen,
  FormTextField,
  Notice,
  ScreenIntro,
  emailSchema,
  inputPresets,
} from '../../../components';
import { useSchemaForm } from '../../../hooks';
import type { StackScreenProps } from '../../../navigation/routes';
import { RecoveryHelp } from '../components/RecoveryHelp';
import { useRequestPasswordReset } from '../hooks/usePasswordReset';

const resetRequestSchema = z.object({ email: emailSchema });

export function ForgotPasswordScreen({
  navigation,
  route,
}: StackScreenProps<'ForgotPassword'>) {
  const { t } = useTranslation('signIn');
  const requestReset = useRequestPasswordReset();
  const schemaForm = useSchemaForm({
    schema: resetRequestSchema,
    defaultValues: { email: route.params.email },
    async onSubmit({ email }) {
      const oneTimeCode = await requestReset.mutateAsync({ email });
      navigation.navigate('ResetPassword', { email, oneTimeCode });
    },
  });

  return (
    <FormScreen
      schemaForm={schemaForm}
      submitLabel={t('forgotPassword.submit')}
      confirmsDiscard={false}
    >
      <ScreenIntro
        title={t('forgotPassword.title')}
        message={t('forgotPassword.message')}
      />
      <FormTextField
        {...inputPresets.email}
        name="email"
        label={t('email')}
        onSubmitEditing={schemaForm.submit}
      />
      <RecoveryHelp topic="noEmailAccess" />
      <Notice message={t('forgotPassword.consequences')} />
    </FormScreen>
  );
}
