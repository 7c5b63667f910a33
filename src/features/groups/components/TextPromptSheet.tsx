import { useEffect } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod/mini';
import {
  BottomSheet,
  Button,
  ErrorNotice,
  FormTextField,
} from '../../../components';
import type { TextFieldProps } from '../../../components';
import { useSchemaForm } from '../../../hooks';

interface TextPromptSheetProps extends Pick<
  TextFieldProps,
  'maxLength' | 'numberFormat'
> {
  isVisible: boolean;
  title: string;
  label: string;
  initialText: string;
  schema: z.ZodMiniType<string, string>;
  /** The sheet closes once it succeeds, and otherwise shows its error. */
  onSubmit: (value: string) => unknown;
  onClose: () => void;
}

/** A sheet that edits one value. */
export function TextPromptSheet({
  isVisible,
  title,
  initialText,
  schema,
  onSubmit,
  onClose,
  ...fieldProps
}: TextPromptSheetProps) {
  const { t } = useTranslation();
  const { form, submit, isSubmitting, submitError, clearSubmitError } =
    useSchemaForm({
      schema: z.object({ text: schema }),
      defaultValues: { text: initialText },
      async onSubmit({ text }) {
        await onSubmit(text);
        onClose();
      },
    });
  const { reset } = form;

  useEffect(() => {
    if (isVisible) {
      reset({ text: initialText });
    }
  }, [initialText, isVisible, reset]);

  return (
    <BottomSheet
      isVisible={isVisible}
      title={title}
      footer={
        <Button
          label={t('actions.save')}
          isLoading={isSubmitting}
          requiresConnection
          onPress={submit}
        />
      }
      onClose={onClose}
      onHidden={clearSubmitError}
    >
      <FormProvider {...form}>
        <FormTextField
          {...fieldProps}
          name="text"
          autoFocus
          onSubmitEditing={submit}
        />
      </FormProvider>
      <ErrorNotice error={submitError} />
    </BottomSheet>
  );
}
