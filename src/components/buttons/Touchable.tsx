import { Pressable } from 'react-native';
import type { PressableProps, StyleProp, ViewStyle } from 'react-native';
import { useTheme } from '../../theme';

interface TouchableProps extends Omit<
  PressableProps,
  'disabled' | 'onPress' | 'style'
> {
  onPress: () => void;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a button role, a pressed state and a disabled state. */
export function Touchable({
  onPress,
  isDisabled = false,
  style,
  ...pressableProps
}: TouchableProps) {
  const { tw } = useTheme();

  return (
    <Pressable
      role="button"
      disabled={isDisabled}
      onPress={() => onPress()}
      style={({ pressed }) => [
        pressed && tw`opacity-60`,
        isDisabled && tw`opacity-40`,
        style,
      ]}
      {...pressableProps}
    />
  );
}
