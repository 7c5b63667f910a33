import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { useTheme } from '../../theme';
import { Touchable } from './Touchable';

const ICON_COLORS = {
  filled: 'text',
  plain: 'text-muted',
  raised: 'text',
  selected: 'accent',
} as const;

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  /** `raised` is for a button on a Surface. */
  variant?: keyof typeof ICON_COLORS;
  hasBadge?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon: Icon,
  label,
  onPress,
  variant = 'filled',
  hasBadge = false,
  isDisabled,
}: IconButtonProps) {
  const { colors, tw } = useTheme();

  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      isDisabled={isDisabled}
      style={tw.style(
        'size-11 items-center justify-center rounded-full',
        variant === 'filled' && 'bg-surface',
        variant === 'raised' && 'bg-surface-raised',
        variant === 'selected' && 'bg-accent-tint'
      )}
    >
      <Icon size={20} color={colors[ICON_COLORS[variant]]} />
      {hasBadge && (
        <View
          style={tw`absolute right-0 top-0 size-3.5 rounded-full border-2 border-background bg-accent`}
        />
      )}
    </Touchable>
  );
}
