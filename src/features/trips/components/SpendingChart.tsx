import Big from 'big.js';
import { useTranslation } from 'react-i18next';
import { View, useWindowDimensions } from 'react-native';
import { AppText, ChartFrame } from '../../../components';
import { textStyles, useTheme } from '../../../theme';
import { HOME_CURRENCY } from '../../../utils/currencies';
import { formatDateRange, formatShortDate } from '../../../utils/dates';
import { formatDollars, formatSpokenMoney } from '../../../utils/money';
import type { SpendingBar, SpendingSeries } from '../spendingSeries';
import type { TripDetail } from '../types';
import { SpendingBars } from './SpendingBars';

const CHART_HEIGHT = 96;

interface SpendingChartProps {
  trip: TripDetail;
  series: SpendingSeries;
  selectedBar: SpendingBar;
  onSelectBar: (index: number) => void;
}

/** The bars with their two axes. */
export function SpendingChart({
  trip,
  series,
  selectedBar,
  onSelectBar,
}: SpendingChartProps) {
  const { t } = useTranslation('trips');
  const { tw } = useTheme();
  const { interval, bars, highestBar, axisMaxAUD } = series;
  const { fontScale } = useWindowDimensions();
  const labelHeight = textStyles.caption.lineHeight * fontScale;
  const axisDates = [...new Set([trip.startDate, trip.endDate])];

  return (
    <View style={tw`flex-row items-start gap-2`}>
      {/* It is taller than the chart by one label, which centres each label on its line. */}
      <View
        aria-hidden
        style={[
          tw`items-end justify-between`,
          { height: CHART_HEIGHT + labelHeight },
        ]}
      >
        {[axisMaxAUD, axisMaxAUD.div(2), Big(0)].map((amountAUD) => (
          <AppText
            key={amountAUD.toFixed()}
            variant="caption"
            color="text-muted"
          >
            {formatDollars(amountAUD)}
          </AppText>
        ))}
      </View>
      <View style={[tw`flex-1 gap-1.5`, { paddingTop: labelHeight / 2 }]}>
        <ChartFrame
          summary={t(`chart.summaries.${interval}`, {
            total: formatSpokenMoney(trip.spentAUD, HOME_CURRENCY),
            dates: formatDateRange(highestBar),
            amount: formatSpokenMoney(highestBar.spentAUD, HOME_CURRENCY),
          })}
          height={CHART_HEIGHT}
          onScrub={(fraction) =>
            onSelectBar(
              Math.min(bars.length - 1, Math.floor(fraction * bars.length))
            )
          }
        >
          {(width) => (
            <SpendingBars
              series={series}
              selectedBar={selectedBar}
              width={width}
              height={CHART_HEIGHT}
            />
          )}
        </ChartFrame>
        <View
          aria-hidden
          style={tw`flex-row flex-wrap justify-between gap-x-3`}
        >
          {axisDates.map((date) => (
            <AppText key={date} variant="caption" color="text-muted">
              {formatShortDate(date)}
            </AppText>
          ))}
        </View>
      </View>
    </View>
  );
}
