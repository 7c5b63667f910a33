import { useTranslation } from 'react-i18next';
import { Chip, DateRangeSheet } from '../../../components';
import { useDisclosure } from '../../../hooks';
import {
  formatDateRange,
  formatIsoDate,
  isSameDateRange,
} from '../../../utils/dates';
import type { DateRange } from '../../../utils/dates';
import { listDatePresets } from '../transactionFilters';

interface DateFilterChipProps {
  value: DateRange | undefined;
  onChange: (value: DateRange | undefined) => void;
}

export function DateFilterChip({ value, onChange }: DateFilterChipProps) {
  const { t } = useTranslation('transactions');
  const sheet = useDisclosure();
  const title = t('filters.dateRange.title');
  const presets = listDatePresets();
  const preset = presets.find(({ range }) => isSameDateRange(range, value));

  return (
    <>
      <Chip
        label={preset?.label ?? (value ? formatDateRange(value) : title)}
        isSelected={value !== undefined}
        onPress={sheet.open}
      />
      <DateRangeSheet
        isVisible={sheet.isOpen}
        title={title}
        presets={presets}
        value={value}
        maxDate={formatIsoDate(new Date())}
        clearLabel={t('filters.dateRange.any')}
        onClear={() => onChange(undefined)}
        onSelect={onChange}
        onClose={sheet.close}
      />
    </>
  );
}
