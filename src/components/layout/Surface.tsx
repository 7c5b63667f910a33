import type { ComponentPropsWithRef } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../theme';

/** A rounded, padded panel. */
export function Surface({
  style,
  ...viewProps
}: ComponentPropsWithRef<typeof View>) {
  const { tw } = useTheme();

  return (
    <View style={[tw`rounded-card bg-surface p-4`, style]} {...viewProps} />
  );
}
