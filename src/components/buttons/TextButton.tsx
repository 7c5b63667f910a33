import { useTheme } from '../../theme';
import type { ColorName } from '../../theme';
import { AppText } from '../AppText';
import { Touchable } from './Touchable';

export interface TextButtonProps {
  label: string;
  onPress: () => void;
  /** Replaces `label` for screen readers, where it needs more context. */
  spokenLabel?: string;
  color?: ColorName;
  isDisabled?: boolean;
}

export function TextButton({
  label,
  onPress,
  spokenLabel,
  color = 'accent',
  isDisabled,
}: TextButtonProps) {
  const { tw } = useTheme();

  return (
    <Touchable
      aria-label={spokenLabel}
      onPress={onPress}
      isDisabled={isDisabled}
      style={tw`min-h-11 min-w-11 items-center justify-center py-1.5`}
    >
      <AppText variant="label" color={color}>
        {label}
      </AppText>
    </Touchable>
  );
}
