import Calendar from 'lucide-react-native/icons/calendar';
import { useDisclosure } from '../../hooks';
import { useServices } from '../../services';
import { formatIsoDate, formatLongDate } from '../../utils/dates';
import { PickerField } from './PickerField';

/** All dates are ISO calendar dates. */
export interface DateFieldProps {
  label: string;
  /** Empty until picked. */
  value: string;
  onChange: (date: string) => void;
  /** Where the picker opens while the field is empty. Defaults to today. */
  initialDate?: string;
  minDate?: string;
  maxDate?: string;
  error?: string;
  isDisabled?: boolean;
}

export function DateField({
  label,
  value,
  onChange,
  initialDate = formatIsoDate(new Date()),
  minDate,
  maxDate,
  error,
  isDisabled,
}: DateFieldProps) {
  const { DatePicker } = useServices().views;
  const picker = useDisclosure();

  function handlePick(date: string): void {
    onChange(date);
    picker.close();
  }

  return (
    <>
      <PickerField
        label={label}
        icon={Calendar}
        valueText={value ? formatLongDate(value) : undefined}
        error={error}
        isDisabled={isDisabled}
        onPress={picker.open}
      />
      <DatePicker
        isVisible={picker.isOpen}
        title={label}
        initialDate={value || initialDate}
        minDate={minDate}
        maxDate={maxDate}
        onPick={handlePick}
        onClose={picker.close}
      />
    </>
  );
}
