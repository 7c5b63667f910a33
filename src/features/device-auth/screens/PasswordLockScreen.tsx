import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod/mini';
import {
  AppText,
  BrandHeader,
  Button,
  ErrorNotice,
  FormTextField,
  Screen,
  StatusMessage,
  currentPasswordSchema,
  inputPresets,
} from '../../../components';
import { useSchemaForm } from '../../../hooks';
import { useTheme } from '../../../theme';
import { useSignOut } from '../../account';
import { KeyRenewalSwitch } from '../components/KeyRenewalSwitch';
import { KeyStatusNotice } from '../components/KeyStatusNotice';
import { useBiometry } from '../hooks/useBiometry';
import { useKeyRenewal } from '../hooks/useKeyRenewal';
import { useVerifyPassword } from '../hooks/useVerifyPassword';

const unlockSchema = z.object({ password: currentPasswordSchema });

interface PasswordLockScreenProps {
  onVerified: () => void;
}

/** The app lock on a phone with no usable biometric key. */
export function PasswordLockScreen({ onVerified }: PasswordLockScreenProps) {
  const { t } = useTranslation('appLock');
  const { tw } = useTheme();
  const { name } = useBiometry();
  const signOut = useSignOut();
  const verifyPassword = useVerifyPassword();
  const renewal = useKeyRenewal();
  const { form, submit, isSubmitting, submitError } = useSchemaForm({
    schema: unlockSchema,
    defaultValues: { password: '' },
    async onSubmit({ password }) {
      await verifyPassword.mutateAsync(password);
      onVerified();
      renewal.applySelection(password);
    },
  });

  return (
    <Screen
      header={<BrandHeader />}
      footer={
        <FormProvider {...form}>
          <FormTextField
            {...inputPresets.currentPassword}
            name="password"
            label={t('password.label')}
            onSubmitEditing={submit}
          />
          <ErrorNotice error={submitError} />
          <Button
            label={t('password.submit')}
            isLoading={isSubmitting}
            isDisabled={signOut.isPending}
            requiresConnection
            onPress={submit}
          />
          <Button
            label={t('password.signOut')}
            variant="secondary"
            isLoading={signOut.isPending}
            requiresConnection
            onPress={signOut.mutate}
          />
        </FormProvider>
      }
    >
      {/* The icon would push the switch off a small screen. */}
      {renewal.isOffered ? (
        <AppText role="heading" variant="title" style={tw`pt-2`}>
          {t('title')}
        </AppText>
      ) : (
        <StatusMessage
          icon={LockKeyhole}
          title={t('title')}
          message={t('password.message', { name })}
        />
      )}
      <KeyStatusNotice />
      <KeyRenewalSwitch renewal={renewal} isDisabled={isSubmitting} />
    </Screen>
  );
}
