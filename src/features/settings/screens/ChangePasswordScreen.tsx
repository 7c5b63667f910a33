import { useTranslation } from 'react-i18next';
import * as z from 'zod/mini';
import {
  FormScreen,
  FormTextField,
  ScreenIntro,
  currentPasswordSchema,
  inputPresets,
  newPasswordSchema,
} from '../../../components';
import { useSchemaForm, useToast } from '../../../hooks';
import type { StackScreenProps } from '../../../navigation/routes';
import { useChangePassword } from '../hooks/useChangePassword';

const formSchema = z.object({
  currentPassword: currentPasswordSchema,
  newPassword: newPasswordSchema,
});

export function ChangePasswordScreen({
  navigation,
}: StackScreenProps<'ChangePassword'>) {
  const { t } = useTranslation(['security', 'common']);
  const { showToast } = useToast();
  const changePassword = useChangePassword();
  const schemaForm = useSchemaForm({
    schema: formSchema,
    defaultValues: { currentPassword: '', newPassword: '' },
    async onSubmit(passwords) {
      await changePassword.mutateAsync(passwords);
      showToast(t('password.changed'));
      navigation.goBack();
    },
  });

  return (
    <FormScreen schemaForm={schemaForm} submitLabel={t('common:actions.save')}>
      <ScreenIntro
        title={t('password.title')}
        message={t('password.message')}
      />
      <FormTextField
        {...inputPresets.currentPassword}
        name="currentPassword"
        nextFieldName="newPassword"
        label={t('password.current')}
        autoFocus
      />
      <FormTextField
        {...inputPresets.newPassword}
        name="newPassword"
        label={t('password.new')}
        hint={t('common:fieldHints.newPassword')}
        onSubmitEditing={schemaForm.submit}
      />
    </FormScreen>
  );
}
