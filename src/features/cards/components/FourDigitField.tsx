import { useController, useFormContext } from 'react-hook-form';
import { CodeField } from '../../../components';

const DIGIT_COUNT = 4;

interface FourDigitFieldProps {
  name: string;
  label: string;
  hint?: string;
  /** Takes the focus after the last digit, because iOS's number pad has no Next key. */
  nextFieldName?: string;
  isMasked?: boolean;
  autoFocus?: boolean;
  onSubmitEditing?: () => void;
}

/** Autofill is off, so that the phone neither offers a texted code nor stores a PIN as a password. */
export function FourDigitField({
  name,
  nextFieldName,
  isMasked = false,
  autoFocus = false,
  ...fieldProps
}: FourDigitFieldProps) {
  const { setFocus } = useFormContext();
  const { field, fieldState, formState } = useController({ name });

  function handleChange(digits: string): void {
    field.onChange(digits);
    if (nextFieldName && digits.length === DIGIT_COUNT) {
      setFocus(nextFieldName);
    }
  }

  return (
    <CodeField
      {...fieldProps}
      ref={field.ref}
      value={field.value}
      onChangeText={handleChange}
      error={fieldState.error?.message}
      readOnly={formState.isSubmitting}
      digitCount={DIGIT_COUNT}
      showsLabel
      secureTextEntry={isMasked}
      autoFocus={autoFocus}
      autoComplete="off"
      importantForAutofill="no"
    />
  );
}
