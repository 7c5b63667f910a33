import { View, useWindowDimensions } from 'react-native';
import ConfettiCannon from 'react-native-confetti-cannon';
import { useReducedMotion } from '../../hooks';
import { colors, tw } from '../../theme';

const CONFETTI_COLORS = [
  colors.accent,
  colors.success,
  colors.food,
  colors.drinks,
  colors.transport,
];

export function Confetti() {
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
        colors={CONFETTI_COLORS}
        fallSpeed={1800}
        fadeOut
      />
    </View>
  );
}
