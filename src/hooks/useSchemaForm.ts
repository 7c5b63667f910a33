import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useRef, useState } from 'react';
import { get, useForm } from 'react-hook-form';
import type {
  DefaultValues,
  FieldValues,
  Path,
  UseFormReturn,
} from 'react-hook-form';
import type { $ZodRawIssue, $ZodType } from 'zod/v4/core';
import { ApiError } from '../api';
import { i18n } from '../i18n';
import { logError, useServices } from '../services';
import { useToast } from './useToast';

interface SchemaFormOptions<Input extends FieldValues, Output> {
  schema: $ZodType<Output, Input>;
  defaultValues: DefaultValues<Input>;
  onSubmit: (values: Output) => unknown;
}

export interface SchemaForm<Input extends FieldValues, Output> {
  form: UseFormReturn<Input, unknown, Output>;
  submit: () => void;
  isSubmitting: boolean;
  /** The failure of `onSubmit`, unless it is shown beside a field. */
  submitError: unknown;
  clearSubmitError: () => void;
}

/** Replaces zod's own message for a check that has none. */
function describeIssue(issue: $ZodRawIssue): string {
  if (issue.code === 'too_big' && issue.origin === 'string') {
    return i18n.t('fieldErrors.tooLong', { maxLength: Number(issue.maximum) });
  }
  return i18n.t(
    (issue.input ?? '') === '' ? 'fieldErrors.required' : 'fieldErrors.invalid'
  );
}

/** A form that validates with `schema`, and shows the server's field errors beside its fields. */
export function useSchemaForm<
  Input extends FieldValues,
  Output extends FieldValues,
>({
  schema,
  defaultValues,
  onSubmit,
}: SchemaFormOptions<Input, Output>): SchemaForm<Input, Output> {
  const { errorReporter } = useServices();
  const form = useForm<Input, unknown, Output>({
    resolver: zodResolver(schema, { error: describeIssue }),
    defaultValues,
    // FormScrollView shows the first error. Focus would scroll to the first text input instead.
    shouldFocusError: false,
  });
  const [submitError, setSubmitError] = useState<unknown>(null);
  const isInFlight = useRef(false);
  const isMounted = useRef(false);
  const { showErrorToast } = useToast();

  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);

  function handleError(error: unknown): void {
    logError(errorReporter, 'submitForm', error);
    if (!isMounted.current) {
      showErrorToast(error);
      return;
    }
    const fieldErrors = Object.entries(
      error instanceof ApiError ? error.fieldErrors : {}
    ).filter(([fieldName]) => get(form.getValues(), fieldName) !== undefined);
    for (const [fieldName, [message]] of fieldErrors) {
      form.setError(fieldName as Path<Input>, { message });
    }
    if (fieldErrors.length === 0) {
      setSubmitError(error);
    }
  }

  async function submit(): Promise<void> {
    if (isInFlight.current) {
      return;
    }
    isInFlight.current = true;
    setSubmitError(null);
    await form
      .handleSubmit((values) => onSubmit(values))()
      .catch(handleError);
    isInFlight.current = false;
  }

  return {
    form,
    submit,
    isSubmitting: form.formState.isSubmitting,
    submitError,
    clearSubmitError: () => setSubmitError(null),
  };
}
