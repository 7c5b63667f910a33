import { useController } from 'react-hook-form';
import { useDisclosure } from '../../hooks';
import { PickerField } from '../fields/PickerField';
import type { Option } from '../lists/OptionRow';
import { OptionSheet } from '../overlays/OptionSheet';

interface FormSelectFieldProps {
  name: string;
  label: string;
  hint?: string;
  options: readonly Option<string>[];
}

export function FormSelectField({
  name,
  label,
  hint,
  options,
}: FormSelectFieldProps) {
  const { field, fieldState, formState } = useController({ name });
  const sheet = useDisclosure();
  return (
    <>
      <PickerField
        label={label}
        hint={hint}
        valueText={
          options.find((option) => option.value === field.value)?.label
        }
        error={fieldState.error?.message}
        isDisabled={formState.isSubmitting}
        onPress={sheet.open}
      />
      <OptionSheet
        isVisible={sheet.isOpen}
        title={label}
        options={options}
        selectedValue={field.value}
        onSelect={field.onChange}
        onClose={sheet.close}
      />
    </>
  );
}
