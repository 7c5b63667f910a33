import { useController } from 'react-hook-form';
import { DateField } from '../fields/DateField';
import type { DateFieldProps } from '../fields/DateField';

interface FormDateFieldProps extends Pick<
  DateFieldProps,
  'initialDate' | 'label' | 'maxDate' | 'minDate'
> {
  name: string;
}

export function FormDateField({ name, ...fieldProps }: FormDateFieldProps) {
  const { field, fieldState, formState } = useController({ name });

  return (
    <DateField
      {...fieldProps}
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
      isDisabled={formState.isSubmitting}
    />
  );
}
