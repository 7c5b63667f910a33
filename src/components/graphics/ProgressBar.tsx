import { View } from 'react-native';
import { useTheme } from '../../theme';
import type { ColorName } from '../../theme';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  color?: ColorName;
}

/** Hidden from screen readers: text beside it states the same value. */
export function ProgressBar({ fraction, color = 'accent' }: ProgressBarProps) {
  const { colors, tw } = useTheme();
  const percentage = Math.min(100, Math.max(0, fraction * 100));
  return (
    <View
      aria-hidden
      style={tw`h-[5px] self-stretch overflow-hidden rounded-full bg-border`}
    >
      <View
        style={[
          tw`h-full rounded-full`,
          { width: `${percentage}%`, backgroundColor: colors[color] },
        ]}
      />
    </View>
  );
}
