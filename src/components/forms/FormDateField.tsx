import Calendar from 'lucide-react-native/icons/calendar';
import { useController } from 'react-hook-form';
import { useDisclosure } from '../../hooks';
import { useServices } from '../../services';
import { formatIsoDate, formatLongDate } from '../../utils/dates';
import { PickerField } from '../fields/PickerField';

/** The field's value and these dates are ISO calendar dates. The value is empty until picked. */
interface FormDateFieldProps {
  name: string;
  label: string;
  /** Where the picker opens while the field is empty. Defaults to today. */
  initialDate?: string;
  minDate?: string;
  maxDate?: string;
}

export function FormDateField({
  name,
  label,
  initialDate = formatIsoDate(new Date()),
  minDate,
  maxDate,
}: FormDateFieldProps) {
  const { DatePicker } = useServices().views;
  const { field, fieldState, formState } = useController({ name });
  const picker = useDisclosure();

  function handlePick(date: string): void {
    field.onChange(date);
    picker.close();
  }

  return (
    <>
      <PickerField
        label={label}
        icon={Calendar}
        valueText={field.value ? formatLongDate(field.value) : undefined}
        error={fieldState.error?.message}
        isDisabled={formState.isSubmitting}
        onPress={picker.open}
      />
      <DatePicker
        isVisible={picker.isOpen}
        title={label}
        initialDate={field.value || initialDate}
        minDate={minDate}
        maxDate={maxDate}
        onPick={handlePick}
        onClose={picker.close}
      />
    </>
  );
}
