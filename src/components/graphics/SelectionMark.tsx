import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import { useTheme } from '../../theme';

interface SelectionMarkProps {
  isSelected: boolean;
}

/** The ring or tick at the end of a checkbox or radio row. */
export function SelectionMark({ isSelected }: SelectionMarkProps) {
  const { colors, tw } = useTheme();

  return (
    <View
      style={tw.style(
        'size-6 items-center justify-center rounded-full',
        isSelected ? 'bg-accent' : 'border-2 border-text-muted'
      )}
    >
      {isSelected && (
        <Check size={15} strokeWidth={3} color={colors['on-accent']} />
      )}
    </View>
  );
}
