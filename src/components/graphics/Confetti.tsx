import { View, useWindowDimensions } from 'react-native';
import ConfettiCannon from 'react-native-confetti-cannon';
import { useReducedMotion } from '../../hooks';
import { useTheme } from '../../theme';

const COLOR_NAMES = [
  'accent',
  'success',
  'food',
  'drinks',
  'transport',
] as const;

export function Confetti() {
  const { colors, tw } = useTheme();
  const { width } = useWindowDimensions();
  if (useReducedMotion()) {
    return null;
  }
  return (
    <View
      aria-hidden
      style={tw`pointer-events-none absolute inset-0 overflow-hidden`}
    >
      <ConfettiCannon
        count={50}
        origin={{ x: width / 2, y: 0 }}
        colors={COLOR_NAMES.map((name) => colors[name])}
        fallSpeed={1800}
        fadeOut
      />
    </View>
  );
}
