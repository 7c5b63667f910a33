import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components';
import type { StackScreenProps } from '../../../navigation/routes';
import { useVerifyCode } from '../hooks/useVerifyCode';
import { CodeEntryScreen } from './CodeEntryScreen';

export function SignInCodeScreen({ route }: StackScreenProps<'SignInCode'>) {
  const { t } = useTranslation('signIn');
  const { email } = route.params;
  const [oneTimeCode, setOneTimeCode] = useState(route.params.oneTimeCode);
  const { isFallback, isSentToMobile } = oneTimeCode;
  const recipients = isSentToMobile ? 'emailAndMobile' : 'email';
  const verifyCode = useVerifyCode();
  return (
    <CodeEntryScreen
      title={t('code.title')}
      message={t(
        isFallback ? 'code.fallbackMessage' : `code.sentTo.${recipients}`,
        { email }
      )}
      oneTimeCode={oneTimeCode}
      onSubmit={verifyCode.mutateAsync}
      onResent={setOneTimeCode}
    >
      {isSentToMobile && <Notice message={t('code.help')} />}
      {isFallback && (
        <Notice color="warning" message={t('code.fallbackHelp')} />
      )}
    </CodeEntryScreen>
  );
}
