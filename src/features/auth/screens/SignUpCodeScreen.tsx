import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components';
import type { StackScreenProps } from '../../../navigation/routes';
import { useServices } from '../../../services';
import { SignUpHeader } from '../components/SignUpHeader';
import { useVerifyCode } from '../hooks/useVerifyCode';
import { deleteSignUpAttempt } from '../signUpAttempt';
import { CodeEntryScreen } from './CodeEntryScreen';

export function SignUpCodeScreen({
  navigation,
  route,
}: StackScreenProps<'SignUpCode'>) {
  const { t } = useTranslation('onboarding');
  const { email, oneTimeCode } = route.params;
  const verifyCode = useVerifyCode();
  const services = useServices();

  // Going back abandons the attempt.
  useEffect(
    () =>
      navigation.addListener('beforeRemove', () =>
        deleteSignUpAttempt(services)
      ),
    [navigation, services]
  );

  return (
    <CodeEntryScreen
      header={<SignUpHeader step="code" />}
      title={t('code.title')}
      message={t('code.message', { email })}
      oneTimeCode={oneTimeCode}
      onSubmit={verifyCode.mutateAsync}
    >
      <Notice
        message={t('code.help')}
        action={{
          label: t('code.signIn'),
          onPress: () => navigation.navigate('SignIn', { email }),
        }}
      />
    </CodeEntryScreen>
  );
}
