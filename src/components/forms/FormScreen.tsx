import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import type { FieldValues } from 'react-hook-form';
import type { SchemaForm } from '../../hooks';
import { Button } from '../buttons/Button';
import { Screen } from '../layout/Screen';
import type { ScreenProps } from '../layout/Screen';
import { ErrorNotice } from '../states/ErrorNotice';
import { DiscardGuard } from './DiscardGuard';

interface FormScreenProps<Input extends FieldValues, Output> extends Omit<
  ScreenProps,
  'footer'
> {
  schemaForm: SchemaForm<Input, Output>;
  submitLabel: string;
  /** Shown below the submit button. */
  secondaryAction?: ReactNode;
  /** False skips the confirmation before unsaved input is discarded. */
  confirmsDiscard?: boolean;
  /** False lets the form be submitted while the app is offline. */
  requiresConnection?: boolean;
}

/** A screen around one `useSchemaForm` form, with its submit button pinned to the bottom. */
export function FormScreen<Input extends FieldValues, Output>({
  schemaForm: { form, submit, isSubmitting, submitError },
  submitLabel,
  secondaryAction,
  confirmsDiscard = true,
  requiresConnection = true,
  ...screenProps
}: FormScreenProps<Input, Output>) {
  const { isDirty, isSubmitSuccessful, submitCount } = form.formState;
  return (
    <FormProvider {...form}>
      <Screen
        {...screenProps}
        submitCount={submitCount}
        footer={
          <>
            <ErrorNotice error={submitError} />
            <Button
              label={submitLabel}
              isLoading={isSubmitting}
              requiresConnection={requiresConnection}
              onPress={submit}
            />
            {secondaryAction}
          </>
        }
      />
      <DiscardGuard
        hasUnsavedInput={
          confirmsDiscard && isDirty && !isSubmitting && !isSubmitSuccessful
        }
      />
    </FormProvider>
  );
}
