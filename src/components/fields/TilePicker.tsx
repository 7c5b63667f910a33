import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { useTheme } from '../../theme';
import { AppText } from '../AppText';
import { SelectableTile } from '../buttons/SelectableTile';
import { IconBadge } from '../graphics/IconBadge';

interface TileOption<Value> {
  value: Value;
  icon: LucideIcon;
  label: string;
  description?: string;
}

interface TilePickerProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly TileOption<Value>[];
  selectedValue: Value;
  isDisabled: boolean;
  onSelect: (value: Value) => void;
}

export function TilePicker<Value extends string>({
  label,
  options,
  selectedValue,
  isDisabled,
  onSelect,
}: TilePickerProps<Value>) {
  const { tw } = useTheme();

  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={tw`flex-row flex-wrap gap-3`}
    >
      {options.map((option) => (
        <SelectableTile
          key={option.value}
          role="radio"
          isSelected={option.value === selectedValue}
          isDisabled={isDisabled}
          onPress={() => onSelect(option.value)}
        >
          <IconBadge
            icon={option.icon}
            color={option.value === selectedValue ? 'accent' : 'text-muted'}
          />
          <AppText style={tw`mt-3`}>{option.label}</AppText>
          {option.description !== undefined && (
            <AppText variant="caption" color="text-muted">
              {option.description}
            </AppText>
          )}
        </SelectableTile>
      ))}
    </View>
  );
}
