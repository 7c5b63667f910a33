import type Big from 'big.js';
import { Line, Rect } from 'react-native-svg';
import { addOpacity, useTheme } from '../../../theme';
import type { SpendingBar, SpendingSeries } from '../spendingSeries';

const BAR_WIDTH_RATIO = 0.72;
const MAX_BAR_WIDTH = 40;
const MIN_BAR_HEIGHT = 3;
const MAX_CORNER_RADIUS = 5;

interface SpendingBarsProps {
  series: SpendingSeries;
  selectedBar: SpendingBar;
  width: number;
  height: number;
}

export function SpendingBars({
  series: { bars, axisMaxAUD, budgetAUD },
  selectedBar,
  width,
  height,
}: SpendingBarsProps) {
  const { colors } = useTheme();
  const columnWidth = width / bars.length;
  const barWidth = Math.min(MAX_BAR_WIDTH, columnWidth * BAR_WIDTH_RATIO);

  function scaleAmount(amountAUD: Big): number {
    return amountAUD.div(axisMaxAUD).toNumber() * height;
  }

  function renderBar(bar: SpendingBar, index: number) {
    const barHeight = Math.max(MIN_BAR_HEIGHT, scaleAmount(bar.spentAUD));
    const unselectedColor = bar.spentAUD.gt(0)
      ? addOpacity(colors.accent, 0.45)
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
  }

  const budgetY = budgetAUD && Math.max(1, height - scaleAmount(budgetAUD));
  return (
    <>
      {[0.5, height / 2].map((y) => (
        <Line
          key={y}
          x2={width}
          y1={y}
          y2={y}
          stroke={colors['surface-raised']}
        />
      ))}
      {bars.map(renderBar)}
      {budgetY !== null && (
        <Line
          x2={width}
          y1={budgetY}
          y2={budgetY}
          stroke={colors.success}
          strokeWidth={1.5}
          strokeDasharray="5 4"
        />
      )}
    </>
  );
}
