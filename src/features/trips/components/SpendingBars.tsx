import type Big from 'big.js';
import { Rect } from 'react-native-svg';
import { addOpacity, colors } from '../../../theme';
import type { SpendingBar } from '../spendingSeries';

const BAR_WIDTH_RATIO = 0.72;
const MAX_BAR_WIDTH = 40;
const MIN_BAR_HEIGHT = 4;
const MAX_CORNER_RADIUS = 5;

interface SpendingBarsProps {
  bars: readonly SpendingBar[];
  maxSpentAUD: Big;
  selectedBar: SpendingBar;
  width: number;
  height: number;
}

export function SpendingBars({
  bars,
  maxSpentAUD,
  selectedBar,
  width,
  height,
}: SpendingBarsProps) {
  const columnWidth = width / bars.length;
  const barWidth = Math.min(MAX_BAR_WIDTH, columnWidth * BAR_WIDTH_RATIO);

  return bars.map((bar, index) => {
    const hasSpending = bar.spentAUD.gt(0);
    const fraction = hasSpending ? bar.spentAUD.div(maxSpentAUD).toNumber() : 0;
    const barHeight = MIN_BAR_HEIGHT + fraction * (height - MIN_BAR_HEIGHT);
    const unselectedColor = hasSpending
      ? addOpacity('accent', 0.45)
      : colors.border;
    return (
      <Rect
        key={bar.startDate}
        x={index * columnWidth + (columnWidth - barWidth) / 2}
        y={height - barHeight}
        width={barWidth}
        height={barHeight}
        rx={Math.min(MAX_CORNER_RADIUS, barWidth / 2, barHeight / 2)}
        fill={bar === selectedBar ? colors.accent : unselectedColor}
      />
    );
  });
}
