import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { PickerRow } from '../../../../components';
import { useDisclosure } from '../../../../hooks';
import { useServices } from '../../../../services';
import { formatRelativeDay } from '../../../../utils/dates';
import type { ExpenseDraft } from '../../expenseDraft';

export function DateField() {
  const { t } = useTranslation('expenses');
  const { DatePicker } = useServices().views;
  const { field, fieldState } = useController<ExpenseDraft, 'date'>({
    name: 'date',
  });
  const picker = useDisclosure();

  function handlePick(date: string): void {
    field.onChange(date);
    picker.close();
  }

  return (
    <>
      <PickerRow
        label={t('form.date')}
        value={formatRelativeDay(field.value)}
        error={fieldState.error?.message}
        onPress={picker.open}
      />
      <DatePicker
        isVisible={picker.isOpen}
        title={t('form.date')}
        initialDate={field.value}
        onPick={handlePick}
        onClose={picker.close}
      />
    </>
  );
}
