import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components';
import type { StackScreenProps } from '../../../navigation/routes';
import { useVerifyCode } from '../hooks/useVerifyCode';
import { CodeEntryScreen } from './CodeEntryScreen';

export function SignInCodeScreen({ route }: StackScreenProps<'SignInCode'>) {
  const { t } = useTranslation('signIn');
  const { email, oneTimeCode } = route.params;
  const verifyCode = useVerifyCode();
  return (
    <CodeEntryScreen
      title={t('code.title')}
      message={t('code.message', { email })}
      oneTimeCode={oneTimeCode}
      onSubmit={verifyCode.mutateAsync}
    >
      <Notice message={t('code.help')} />
    </CodeEntryScreen>
  );
}
