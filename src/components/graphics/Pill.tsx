import { View } from 'react-native';
import { addOpacity, tw } from '../../theme';
import type { ColorName } from '../../theme';
import { AppText } from '../AppText';

interface PillProps {
  label: string;
  color: ColorName;
}

export function Pill({ label, color }: PillProps) {
  return (
    <View
      style={[
        tw`rounded-2xl px-3 py-1`,
        { backgroundColor: addOpacity(color) },
      ]}
    >
      <AppText variant="badge" color={color} style={tw`text-center`}>
        {label}
      </AppText>
    </View>
  );
}
