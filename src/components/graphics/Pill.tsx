import { View } from 'react-native';
import { addOpacity, useTheme } from '../../theme';
import type { ColorName } from '../../theme';
import { AppText } from '../AppText';

interface PillProps {
  label: string;
  color: ColorName;
}

export function Pill({ label, color }: PillProps) {
  const { tints, tw } = useTheme();

  return (
    <View
      style={[
        tw`rounded-2xl px-3 py-1`,
        { backgroundColor: addOpacity(tints[color]) },
      ]}
    >
      <AppText variant="badge" color={color} style={tw`text-center`}>
        {label}
      </AppText>
    </View>
  );
}
