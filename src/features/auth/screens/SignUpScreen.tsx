import { useTranslation } from 'react-i18next';
import {
  FormScreen,
  FormTextField,
  ScreenIntro,
  inputPresets,
} from '../../../components';
import { useSchemaForm } from '../../../hooks';
import type { StackScreenProps } from '../../../navigation/routes';
import { useServices } from '../../../services';
import { SignUpHeader } from '../components/SignUpHeader';
import { useSignUp } from '../hooks/useSignUp';
import { saveSignUpAttempt } from '../signUpAttempt';
import { credentialsSchema } from '../signUpSchemas';

export function SignUpScreen({
  navigation,
  route,
}: StackScreenProps<'SignUp'>) {
  const { t } = useTranslation(['onboarding', 'signIn', 'common']);
  const services = useServices();
  const signUp = useSignUp();
  const schemaForm = useSchemaForm({
    schema: credentialsSchema,
    defaultValues: { email: '', mobile: '', password: '', ...route.params },
    async onSubmit(values) {
      const oneTimeCode = await signUp.mutateAsync(values);
      const { email, mobile } = values;
      await saveSignUpAttempt(services, {
        email,
        mobile,
        oneTimeCode,
        startedAtMs: Date.now(),
      });
      navigation.navigate('SignUpCode', { email, oneTimeCode });
    },
  });

  return (
    <FormScreen
      header={<SignUpHeader step="credentials" />}
      schemaForm={schemaForm}
      submitLabel={t('common:actions.continue')}
    >
      <ScreenIntro
        title={t('credentials.title')}
        message={t('credentials.message')}
      />
      <FormTextField
        {...inputPresets.email}
        name="email"
        nextFieldName="mobile"
        label={t('signIn:email')}
        textContentType="username"
      />
      <FormTextField
        {...inputPresets.mobile}
        name="mobile"
        nextFieldName="password"
        label={t('credentials.mobile')}
        hint={t('common:fieldHints.mobile')}
      />
      <FormTextField
        {...inputPresets.newPassword}
        name="password"
        label={t('signIn:password')}
        hint={t('common:fieldHints.newPassword')}
        onSubmitEditing={schemaForm.submit}
      />
    </FormScreen>
  );
}
