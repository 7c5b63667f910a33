import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { useTheme } from '../../theme';
import { AppText } from '../AppText';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  icon?: LucideIcon;
  isDisabled?: boolean;
}

export function Chip({
  label,
  isSelected,
  onPress,
  icon: Icon,
  isDisabled,
}: ChipProps) {
  const { colors, tw } = useTheme();
  const color = isSelected ? 'accent' : 'text';
  return (
    <Touchable
      aria-selected={isSelected}
      onPress={onPress}
      isDisabled={isDisabled}
      style={tw`min-h-11 justify-center`}
    >
      <View
        style={tw.style(
          'flex-row items-center gap-1.5 rounded-full border-2 px-4 py-1.5',
          isSelected
            ? 'border-accent bg-accent-tint'
            : 'border-surface bg-surface'
        )}
      >
        {Icon && <Icon size={16} color={colors[color]} />}
        <AppText variant="label" color={color}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}
