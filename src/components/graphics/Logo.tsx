import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../../theme';
import type { ColorName } from '../../theme';

interface LogoProps {
  size: number;
  color?: ColorName;
}

export function Logo({ size, color = 'accent' }: LogoProps) {
  const { colors } = useTheme();

  return (
    <Svg
      aria-hidden
      width={size}
      height={size}
      viewBox="0 3 64 64"
      fill={colors[color]}
    >
      <Path d="M3 39c9-1 14-11 25-12 4-.4 5-3 5-8a7 7 0 0 1 14-.5c0 4-3 6-2 12 1.5 9-5 16-16 16C19 46.5 11 43 3 39z" />
      <Path d="M45.5 15.5C54 17 60 23 62 33 58 25 53 21 45.5 20z" />
      <Path d="M26 45h2.2v14H26zM33 45h2.2v14H33z" />
    </Svg>
  );
}
