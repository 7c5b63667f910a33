import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../api';
import {
  Button,
  CodeField,
  ErrorNotice,
  Screen,
  ScreenIntro,
} from '../../../components';
import { ResendCodeButton } from '../components/ResendCodeButton';
import { useCodeEntry } from '../hooks/useCodeEntry';

interface CodeEntryScreenProps extends PropsWithChildren {
  title: string;
  /** Says where the code was sent. */
  message: string;
  oneTimeCode: Schemas['OneTimeCode'];
  /** Sends the code to the server. The screen shows the error if it rejects. */
  onSubmit: (body: Schemas['SubmitCodeRequest']) => Promise<unknown>;
  onResent?: (newCode: Schemas['OneTimeCode']) => void;
  /** Replaces the standard header. */
  header?: ReactNode;
}

export function CodeEntryScreen({
  title,
  message,
  oneTimeCode,
  onSubmit,
  onResent,
  header,
  children,
}: CodeEntryScreenProps) {
  const { t } = useTranslation(['oneTimeCodes', 'common']);
  const entry = useCodeEntry((code) =>
    onSubmit({ codeId: oneTimeCode.codeId, code })
  );

  function handleResent(newCode: Schemas['OneTimeCode']): void {
    entry.clearCode();
    onResent?.(newCode);
  }

  return (
    <Screen
      header={header}
      footer={
        <>
          <ErrorNotice error={entry.submitError} />
          <Button
            label={t('common:actions.continue')}
            isDisabled={!entry.isComplete}
            isLoading={entry.isSubmitting}
            requiresConnection
            onPress={entry.submit}
          />
        </>
      }
    >
      <ScreenIntro title={title} message={message} />
      <CodeField
        label={t('label')}
        value={entry.code}
        error={entry.fieldError}
        onChangeText={entry.changeCode}
      />
      <ResendCodeButton oneTimeCode={oneTimeCode} onResent={handleResent} />
      {children}
    </Screen>
  );
}
