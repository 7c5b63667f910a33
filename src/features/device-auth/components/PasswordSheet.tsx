import { useRef, useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod/mini';
import { CancelledError, hasErrorCode } from '../../../api';
import {
  BottomSheet,
  Button,
  ErrorNotice,
  FormTextField,
  currentPasswordSchema,
  inputPresets,
} from '../../../components';
import { useSchemaForm } from '../../../hooks';
import { useKeyRenewal } from '../hooks/useKeyRenewal';
import { KeyRenewalSwitch } from './KeyRenewalSwitch';
import { KeyStatusNotice } from './KeyStatusNotice';

const passwordSchema = z.object({
  password: currentPasswordSchema,
});

export interface PasswordSheetProps {
  title?: string;
  /** False if `sendRequest` itself replaces the biometric key. */
  offersKeyRenewal?: boolean;
  sendRequest: (password: string) => Promise<unknown>;
  /** Receives the settled request, once the sheet has closed. */
  onFinish: (outcome: Promise<unknown>) => void;
}

/** Asks for the password until the server accepts it or the user closes the sheet. */
export function PasswordSheet({
  title,
  offersKeyRenewal = true,
  sendRequest,
  onFinish,
}: PasswordSheetProps) {
  const { t } = useTranslation(['stepUp', 'common']);
  const [isVisible, setIsVisible] = useState(true);
  const settledRequest = useRef<Promise<unknown> | null>(null);
  const renewal = useKeyRenewal();

  const { form, submit, isSubmitting, submitError } = useSchemaForm({
    schema: passwordSchema,
    defaultValues: { password: '' },
    async onSubmit({ password }) {
      const request = sendRequest(password);
      // A wrong password keeps the sheet open. The caller handles every other outcome.
      try {
        await request;
        if (offersKeyRenewal) {
          // Not awaited, so that it cannot delay the outcome of a payment.
          renewal.applySelection(password);
        }
      } catch (error) {
        if (hasErrorCode(error, 'step_up_failed')) {
          throw error;
        }
      }
      settledRequest.current = request;
      setIsVisible(false);
    },
  });

  function handleClose(): void {
    // A request in flight may succeed, so it cannot be reported as cancelled.
    if (!isSubmitting) {
      setIsVisible(false);
    }
  }

  return (
    <BottomSheet
      isVisible={isVisible}
      canInterrupt
      title={title ?? t('title')}
      submitCount={form.formState.submitCount}
      onClose={handleClose}
      onHidden={() =>
        onFinish(settledRequest.current ?? Promise.reject(new CancelledError()))
      }
      footer={
        <Button
          label={t('common:actions.continue')}
          isLoading={isSubmitting}
          isDisabled={!isVisible}
          requiresConnection
          onPress={submit}
        />
      }
    >
      <KeyStatusNotice />
      <FormProvider {...form}>
        <FormTextField
          {...inputPresets.currentPassword}
          name="password"
          label={t('password')}
          autoFocus
          onSubmitEditing={submit}
        />
      </FormProvider>
      <ErrorNotice error={submitError} />
      {offersKeyRenewal && (
        <KeyRenewalSwitch renewal={renewal} isDisabled={isSubmitting} />
      )}
    </BottomSheet>
  );
}
