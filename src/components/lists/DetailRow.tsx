import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useIsLargeText } from '../../hooks';
import { useTheme } from '../../theme';
import type { ColorName } from '../../theme';
import { AppText } from '../AppText';

interface DetailRowProps {
  label: string;
  value: string | ReactElement;
  valueColor?: ColorName;
}

export function DetailRow({ label, value, valueColor }: DetailRowProps) {
  const { tw } = useTheme();
  const isRow = !useIsLargeText();
  return (
    <View
      accessible
      style={tw.style(
        'py-2.5',
        isRow
          ? 'flex-row flex-wrap items-center justify-between gap-x-4'
          : 'items-start'
      )}
    >
      <AppText variant="paragraph" color="text-muted">
        {label}
      </AppText>
      {typeof value === 'string' ? (
        <AppText
          variant="paragraph"
          color={valueColor}
          style={isRow ? tw`shrink grow text-right` : tw`self-stretch`}
        >
          {value}
        </AppText>
      ) : (
        value
      )}
    </View>
  );
}
