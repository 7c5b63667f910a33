import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../../../theme';
import type { ColorName } from '../../../theme';

interface ViewfinderProps extends PropsWithChildren {
  color: ColorName;
}

export function Viewfinder({ color, children }: ViewfinderProps) {
  const { colors, tw } = useTheme();

  return (
    <View
      aria-hidden
      pointerEvents="none"
      style={tw`min-h-32 flex-1 justify-center py-3`}
    >
      <View style={tw`max-h-64 flex-1 items-center justify-center`}>
        <Svg
          width="100%"
          height="100%"
          viewBox="0 0 100 100"
          style={StyleSheet.absoluteFill}
        >
          <Path
            d="M2 22V12A10 10 0 0 1 12 2h10M78 2h10a10 10 0 0 1 10 10v10M98 78v10a10 10 0 0 1-10 10H78M22 98H12A10 10 0 0 1 2 88V78"
            fill="none"
            stroke={colors[color]}
            strokeWidth={2}
            strokeLinecap="round"
          />
        </Svg>
        {children}
      </View>
    </View>
  );
}
