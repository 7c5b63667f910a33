import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import * as z from 'zod/mini';
import {
  CodeField,
  FormScreen,
  FormTextField,
  Notice,
  ONE_TIME_CODE_LENGTH,
  ScreenIntro,
  inputPresets,
  newPasswordSchema,
} from '../../../components';
import { useSchemaForm, useToast } from '../../../hooks';
import { i18n } from '../../../i18n';
import type { StackScreenProps } from '../../../navigation/routes';
import { RecoveryHelp } from '../components/RecoveryHelp';
import { ResendCodeButton } from '../components/ResendCodeButton';
import { useResetPassword } from '../hooks/usePasswordReset';

const resetSchema = z.object({
  code: z
    .string()
    .check(z.length(ONE_TIME_CODE_LENGTH, i18n.t('oneTimeCodes:incomplete'))),
  newPassword: newPasswordSchema,
  // Only the server knows whether an ID is on file, or whether support has waived the check.
  documentNumber: z.string().check(z.trim()),
});

export function ResetPasswordScreen({
  navigation,
  route,
}: StackScreenProps<'ResetPassword'>) {
  const { t } = useTranslation(['signIn', 'oneTimeCodes', 'common']);
  const { email, oneTimeCode } = route.params;
  const { showToast } = useToast();
  const resetPassword = useResetPassword();
  const schemaForm = useSchemaForm({
    schema: resetSchema,
    defaultValues: { code: '', newPassword: '', documentNumber: '' },
    async onSubmit(values) {
      await resetPassword.mutateAsync({
        ...values,
        codeId: oneTimeCode.codeId,
      });
      showToast(t('reset.done'));
      navigation.reset({
        routes: [{ name: 'Welcome' }, { name: 'SignIn', params: { email } }],
      });
    },
  });
  const code = useController({
    control: schemaForm.form.control,
    name: 'code',
  });

  return (
    <FormScreen schemaForm={schemaForm} submitLabel={t('reset.submit')}>
      <ScreenIntro
        title={t('reset.title')}
        message={t(
          oneTimeCode.isFallback ? 'reset.fallbackMessage' : 'reset.message',
          { email }
        )}
      />
      <View>
        <CodeField
          label={t('oneTimeCodes:label')}
          value={code.field.value}
          error={code.fieldState.error?.message}
          onChangeText={code.field.onChange}
        />
        <ResendCodeButton
          oneTimeCode={oneTimeCode}
          onResent={() => schemaForm.form.resetField('code')}
        />
      </View>
      {oneTimeCode.isFallback && <Notice message={t('reset.fallbackHelp')} />}
      <FormTextField
        {...inputPresets.newPassword}
        name="newPassword"
        nextFieldName="documentNumber"
        label={t('reset.newPassword')}
        hint={t('common:fieldHints.newPassword')}
      />
      <View>
        <FormTextField
          {...inputPresets.documentNumber}
          name="documentNumber"
          label={t('reset.documentNumber')}
          hint={t('reset.documentNumberHint')}
          onSubmitEditing={schemaForm.submit}
        />
        <RecoveryHelp topic="noDocumentNumber" />
      </View>
    </FormScreen>
  );
}
