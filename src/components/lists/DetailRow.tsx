import type { ReactElement } from 'react';
import { View } from 'react-native';
import { tw } from '../../theme';
import type { ColorName } from '../../theme';
import { AppText } from '../AppText';

interface DetailRowProps {
  label: string;
  value: string | ReactElement;
  valueColor?: ColorName;
}

export function DetailRow({ label, value, valueColor }: DetailRowProps) {
  return (
    <View
      accessible
      style={tw`flex-row flex-wrap items-center justify-between gap-x-4 py-2.5`}
    >
      <AppText variant="paragraph" color="text-muted">
        {label}
      </AppText>
      {typeof value === 'string' ? (
        <AppText
          variant="paragraph"
          color={valueColor}
          style={tw`shrink grow text-right`}
        >
          {value}
        </AppText>
      ) : (
        value
      )}
    </View>
  );
}
