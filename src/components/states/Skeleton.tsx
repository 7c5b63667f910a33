import { useEffect, useState } from 'react';
import { Animated } from 'react-native';
import type { StyleProp, ViewStyle } from 'react-native';
import { useReducedMotion } from '../../hooks';
import { useTheme } from '../../theme';

const PULSE_DURATION_MS = 700;

interface SkeletonProps {
  style: StyleProp<ViewStyle>;
}

export function Skeleton({ style }: SkeletonProps) {
  const { tw } = useTheme();
  const [opacity] = useState(() => new Animated.Value(1));
  const isReducedMotion = useReducedMotion();

  useEffect(() => {
    if (isReducedMotion) {
      return;
    }
    const fadeTo = (toValue: number) =>
      Animated.timing(opacity, {
        toValue,
        duration: PULSE_DURATION_MS,
        useNativeDriver: true,
      });
    const animation = Animated.loop(
      Animated.sequence([fadeTo(0.45), fadeTo(1)])
    );
    animation.start();
    return () => animation.stop();
  }, [isReducedMotion, opacity]);

  return (
    <Animated.View
      style={[tw`rounded-card bg-tint-text/8`, style, { opacity }]}
    />
  );
}
