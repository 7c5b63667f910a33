import { useController, useFormContext } from 'react-hook-form';
import { TextField } from '../fields/TextField';
import type { TextFieldProps } from '../fields/TextField';

interface FormTextFieldProps extends TextFieldProps {
  name: string;
  /** The field that the keyboard's Next key focuses. The last field passes `onSubmitEditing`. */
  nextFieldName?: string;
  /** Reformats the text as the user types. */
  formatText?: (text: string) => string;
}

export function FormTextField({
  name,
  nextFieldName,
  formatText,
  ...textFieldProps
}: FormTextFieldProps) {
  const { setFocus } = useFormContext();
  const { field, fieldState, formState } = useController({ name });
  return (
    <TextField
      ref={field.ref}
      value={field.value}
      onChangeText={(text) =>
        field.onChange(formatText ? formatText(text) : text)
      }
      error={fieldState.error?.message}
      readOnly={formState.isSubmitting}
      returnKeyType={nextFieldName ? 'next' : 'done'}
      submitBehavior={nextFieldName ? 'submit' : 'blurAndSubmit'}
      onSubmitEditing={() => nextFieldName && setFocus(nextFieldName)}
      {...textFieldProps}
    />
  );
}
