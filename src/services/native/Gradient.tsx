import { StyleSheet } from 'react-native';
import LinearGradient from 'react-native-linear-gradient';
import type { GradientProps } from '../viewTypes';

export function Gradient({ colors, direction }: GradientProps) {
  return (
    <LinearGradient
      colors={[...colors]}
      start={{ x: 0, y: 0 }}
      end={{ x: direction === 'diagonal' ? 1 : 0, y: 1 }}
      style={StyleSheet.absoluteFill}
    />
  );
}
