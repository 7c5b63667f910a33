import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import * as z from 'zod/mini';
import {
  FormScreen,
  FormTextField,
  ScreenIntro,
  TextButton,
  currentPasswordSchema,
  emailSchema,
  inputPresets,
} from '../../../components';
import { useSchemaForm } from '../../../hooks';
import type { StackScreenProps } from '../../../navigation/routes';
import { useTheme } from '../../../theme';
import { BiometricSignInButton } from '../components/BiometricSignInButton';
import { usePasswordSignIn } from '../hooks/usePasswordSignIn';

const signInSchema = z.object({
  email: emailSchema,
  password: currentPasswordSchema,
});

export function SignInScreen({
  navigation,
  route,
}: StackScreenProps<'SignIn'>) {
  const { t } = useTranslation('signIn');
  const { tw } = useTheme();
  const signIn = usePasswordSignIn();
  const schemaForm = useSchemaForm({
    schema: signInSchema,
    defaultValues: { email: route.params?.email ?? '', password: '' },
    async onSubmit({ email, password }) {
      const oneTimeCode = await signIn.mutateAsync({ email, password });
      if (oneTimeCode !== null) {
        navigation.navigate('SignInCode', { email, oneTimeCode });
      }
    },
  });

  function handleForgotPassword(): void {
    navigation.navigate('ForgotPassword', {
      email: schemaForm.form.getValues('email'),
    });
  }

  return (
    <FormScreen
      schemaForm={schemaForm}
      submitLabel={t('submit')}
      confirmsDiscard={false}
    >
      <ScreenIntro title={t('title')} message={t('message')} />
      <FormTextField
        {...inputPresets.email}
        name="email"
        nextFieldName="password"
        label={t('email')}
        textContentType="username"
      />
      <FormTextField
        {...inputPresets.currentPassword}
        name="password"
        label={t('password')}
        onSubmitEditing={schemaForm.submit}
      />
      <View style={tw`items-start`}>
        <TextButton
          label={t('forgotPassword.open')}
          onPress={handleForgotPassword}
        />
      </View>
      <BiometricSignInButton />
    </FormScreen>
  );
}
