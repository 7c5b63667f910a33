import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { colors, tw } from '../../theme';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  variant?: 'filled' | 'plain';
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
  const isFilled = variant === 'filled';
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      isDisabled={isDisabled}
      style={tw.style(
        'size-11 items-center justify-center rounded-full',
        isFilled && 'bg-surface'
      )}
    >
      <Icon size={20} color={isFilled ? colors.text : colors['text-muted']} />
      {hasBadge && (
        <View
          style={tw`absolute right-0 top-0 size-3.5 rounded-full border-2 border-background bg-accent`}
        />
      )}
    </Touchable>
  );
}
