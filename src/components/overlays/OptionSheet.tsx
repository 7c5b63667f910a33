import type { CodeType } from '../../utils/pickerSearch';
import { OptionRow } from '../lists/OptionRow';
import type { Option } from '../lists/OptionRow';
import { RowGroup } from '../lists/RowGroup';
import { SearchableOptionList } from '../lists/SearchableOptionList';
import { BottomSheet } from './BottomSheet';
import type { BottomSheetProps } from './BottomSheet';

interface OptionSheetProps<Value> extends Omit<BottomSheetProps, 'children'> {
  options: readonly Option<Value>[];
  /** Adds a search field, for options whose values are codes of this type. */
  codeType?: CodeType;
  selectedValue?: Value;
  /** The sheet closes by itself after a selection. */
  onSelect: (value: Value) => void;
}

export function OptionSheet<Value extends string>({
  options,
  codeType,
  selectedValue,
  onSelect,
  ...sheetProps
}: OptionSheetProps<Value>) {
  function handleSelect(value: Value): void {
    onSelect(value);
    sheetProps.onClose();
  }

  if (codeType) {
    return (
      <BottomSheet {...sheetProps} isFullHeight isScrollable={false}>
        <SearchableOptionList
          codeType={codeType}
          options={options}
          selectedValue={selectedValue}
          onSelect={handleSelect}
        />
      </BottomSheet>
    );
  }
  return (
    <BottomSheet {...sheetProps}>
      <RowGroup>
        {options.map((option) => (
          <OptionRow
            key={option.value}
            option={option}
            isSelected={option.value === selectedValue}
            onPress={() => handleSelect(option.value)}
          />
        ))}
      </RowGroup>
    </BottomSheet>
  );
}
