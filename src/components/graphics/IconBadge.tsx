import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { addOpacity, useTheme } from '../../theme';
import type { ColorName } from '../../theme';

interface IconBadgeProps {
  icon: LucideIcon;
  color?: ColorName;
  size?: number;
}

export function IconBadge({
  icon: Icon,
  color = 'accent',
  size = 40,
}: IconBadgeProps) {
  const { colors, tints, tw } = useTheme();

  return (
    <View
      aria-hidden
      style={[
        tw`items-center justify-center rounded-full`,
        {
          width: size,
          height: size,
          backgroundColor: addOpacity(tints[color]),
        },
      ]}
    >
      <Icon size={size / 2} color={colors[color]} />
    </View>
  );
}
