import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTheme } from '../../theme';
import { isSameDateRange } from '../../utils/dates';
import type { DateRange } from '../../utils/dates';
import { Button } from '../buttons/Button';
import { Chip } from '../buttons/Chip';
import { DateField } from '../fields/DateField';
import { BottomSheet } from './BottomSheet';

const EMPTY_RANGE: DateRange = { startDate: '', endDate: '' };

export interface DateRangePreset {
  label: string;
  range: DateRange;
}

interface DateRangeSheetProps {
  isVisible: boolean;
  title: string;
  presets: readonly DateRangePreset[];
  value: DateRange | undefined;
  maxDate?: string;
  /** With `onClear`, adds a first choice that selects no range. */
  clearLabel?: string;
  onClear?: () => void;
  /** The sheet closes by itself after a selection. */
  onSelect: (range: DateRange) => void;
  onClose: () => void;
}

/** Selects one of `presets` with one tap, or any first and last day. */
export function DateRangeSheet({
  isVisible,
  title,
  presets,
  value,
  maxDate,
  clearLabel,
  onClear,
  onSelect,
  onClose,
}: DateRangeSheetProps) {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const [editedDates, setEditedDates] = useState<Partial<DateRange>>({});
  const draft = { ...EMPTY_RANGE, ...value, ...editedDates };
  const isComplete = draft.startDate !== '' && draft.endDate !== '';
  const isReversed = isComplete && draft.endDate < draft.startDate;

  function handleSelect(range: DateRange): void {
    onSelect(range);
    onClose();
  }

  function handleClear(): void {
    onClear?.();
    onClose();
  }

  return (
    <BottomSheet
      isVisible={isVisible}
      title={title}
      onClose={onClose}
      onHidden={() => setEditedDates({})}
      footer={
        <Button
          label={t('dateRange.apply')}
          isDisabled={!isComplete || isReversed}
          onPress={() => handleSelect(draft)}
        />
      }
    >
      <View style={tw`flex-row flex-wrap gap-x-2 gap-y-1`}>
        {clearLabel !== undefined && (
          <Chip
            label={clearLabel}
            isSelected={!draft.startDate && !draft.endDate}
            onPress={handleClear}
          />
        )}
        {presets.map(({ label, range }) => (
          <Chip
            key={label}
            label={label}
            isSelected={isSameDateRange(range, draft)}
            onPress={() => handleSelect(range)}
          />
        ))}
      </View>
      <DateField
        label={t('dateRange.startDate')}
        value={draft.startDate}
        initialDate={draft.endDate || maxDate}
        maxDate={maxDate}
        onChange={(startDate) => setEditedDates({ ...editedDates, startDate })}
      />
      <DateField
        label={t('dateRange.endDate')}
        value={draft.endDate}
        initialDate={draft.startDate || maxDate}
        maxDate={maxDate}
        error={isReversed ? t('dateRange.reversed') : undefined}
        onChange={(endDate) => setEditedDates({ ...editedDates, endDate })}
      />
    </BottomSheet>
  );
}
