import { View } from 'react-native';
import { addOpacity, useTheme } from '../../theme';
import type { ColorName } from '../../theme';
import { getInitials } from '../../utils/text';
import { AppText } from '../AppText';

const AVATAR_COLORS: ColorName[] = [
  'accent',
  'accommodation',
  'transport',
  'drinks',
  'food',
];

interface AvatarProps {
  name: string;
  /** Defaults to a colour derived from `name`. */
  color?: ColorName;
  size?: number;
}

function deriveColor(name: string): ColorName {
  return AVATAR_COLORS[name.charCodeAt(0) % AVATAR_COLORS.length] ?? 'accent';
}

export function Avatar({
  name,
  color = deriveColor(name),
  size = 40,
}: AvatarProps) {
  const { tints, tw } = useTheme();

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
      <AppText
        variant="badge"
        color={color}
        allowFontScaling={false}
        style={{ fontSize: size * 0.36, lineHeight: size / 2 }}
      >
        {getInitials(name)}
      </AppText>
    </View>
  );
}
