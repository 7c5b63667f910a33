import { useId } from 'react';
import {
  Circle,
  Defs,
  Line,
  LinearGradient,
  Path,
  Stop,
} from 'react-native-svg';
import { useTheme } from '../../../theme';
import { getRateRange, normalizeRate } from '../rateScale';

const DOT_RADIUS = 4;
// Leaves some of the fill visible below the lowest rate.
const BOTTOM_PADDING = 16;

interface RateLineProps {
  /** At least two, oldest first. */
  rates: readonly string[];
  markedIndex: number;
  targetRate: string | undefined;
  width: number;
  height: number;
}

export function RateLine({
  rates,
  markedIndex,
  targetRate,
  width,
  height,
}: RateLineProps) {
  const { colors } = useTheme();
  const gradientId = useId();
  const range = getRateRange(targetRate ? [...rates, targetRate] : rates);
  const plotHeight = height - DOT_RADIUS - BOTTOM_PADDING;
  const stepWidth = (width - 2 * DOT_RADIUS) / (rates.length - 1);
  const getY = (rate: string) =>
    DOT_RADIUS + (1 - normalizeRate(rate, range)) * plotHeight;

  const points = rates.map((rate, index) => ({
    x: DOT_RADIUS + index * stepWidth,
    y: getY(rate),
  }));
  const linePath = `M${points.map(({ x, y }) => `${x},${y}`).join(' L')}`;
  const markedPoint = points[markedIndex];

  return (
    <>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={colors.accent} stopOpacity={0.3} />
          <Stop offset="1" stopColor={colors.accent} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Path
        d={`${linePath} V${height} H${DOT_RADIUS} Z`}
        fill={`url(#${gradientId})`}
      />
      <Path
        d={linePath}
        fill="none"
        stroke={colors.accent}
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      {targetRate !== undefined && (
        <Line
          x1={0}
          x2={width}
          y1={getY(targetRate)}
          y2={getY(targetRate)}
          stroke={colors.success}
          strokeWidth={1.5}
          strokeDasharray="5 5"
        />
      )}
      {markedPoint && (
        <Circle
          cx={markedPoint.x}
          cy={markedPoint.y}
          r={DOT_RADIUS}
          fill={colors.accent}
        />
      )}
    </>
  );
}
