import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useTheme } from '../../theme';
import { ListRow } from '../lists/ListRow';
import { RowGroup } from '../lists/RowGroup';
import { BottomSheet } from './BottomSheet';
import type { BottomSheetProps } from './BottomSheet';

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
  leading?: ReactNode;
}

interface OptionSheetProps<Value> extends Omit<BottomSheetProps, 'children'> {
  options: readonly Option<Value>[];
  selectedValue?: Value;
  /** The sheet closes by itself after a selection. */
  onSelect: (value: Value) => void;
}

export function OptionSheet<Value extends string>({
  options,
  selectedValue,
  onSelect,
  ...sheetProps
}: OptionSheetProps<Value>) {
  const { colors } = useTheme();
  function handleSelect(value: Value): void {
    onSelect(value);
    sheetProps.onClose();
  }

  return (
    <BottomSheet {...sheetProps}>
      <RowGroup>
        {options.map(({ value, label, description, leading }) => (
          <ListRow
            key={value}
            title={label}
            subtitle={description}
            leading={leading}
            isSelected={value === selectedValue}
            trailing={
              value === selectedValue ? (
                <Check size={20} color={colors.accent} />
              ) : null
            }
            onPress={() => handleSelect(value)}
          />
        ))}
      </RowGroup>
    </BottomSheet>
  );
}
