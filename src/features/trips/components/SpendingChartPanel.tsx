import Big from 'big.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, ChartFrame, Surface } from '../../../components';
import { tw } from '../../../theme';
import { HOME_CURRENCY } from '../../../utils/currencies';
import { formatDateRange } from '../../../utils/dates';
import { formatMoney, formatSpokenMoney } from '../../../utils/money';
import { buildSpendingSeries } from '../spendingSeries';
import type { TripDetail } from '../types';
import { SpendingBars } from './SpendingBars';

const CHART_HEIGHT = 80;

interface SpendingChartPanelProps {
  trip: TripDetail;
}

export function SpendingChartPanel({ trip }: SpendingChartPanelProps) {
  const { t } = useTranslation('trips');
  const [touchedIndex, setTouchedIndex] = useState<number>();
  const { interval, bars, highestBar, defaultBar } = buildSpendingSeries(trip);
  const selectedBar =
    bars.find((_, index) => index === touchedIndex) ?? defaultBar;

  function handleScrub(fraction: number): void {
    setTouchedIndex(
      Math.min(bars.length - 1, Math.floor(fraction * bars.length))
    );
  }

  return (
    <Surface style={tw`gap-3`}>
      <View style={tw`flex-row flex-wrap justify-between gap-x-3`}>
        <AppText variant="caption" color="text-muted">
          {t(`chart.titles.${interval}`)}
        </AppText>
        <AppText variant="caption">
          {t('chart.selection', {
            dates: formatDateRange(selectedBar),
            amount: formatMoney(selectedBar.spentAUD, HOME_CURRENCY),
          })}
        </AppText>
      </View>
      <ChartFrame
        summary={t(`chart.summaries.${interval}`, {
          total: formatSpokenMoney(trip.spentAUD, HOME_CURRENCY),
          dates: formatDateRange(highestBar),
          amount: formatSpokenMoney(highestBar.spentAUD, HOME_CURRENCY),
        })}
        height={CHART_HEIGHT}
        onScrub={handleScrub}
      >
        {(width) => (
          <SpendingBars
            bars={bars}
            maxSpentAUD={highestBar.spentAUD}
            selectedBar={selectedBar}
            width={width}
            height={CHART_HEIGHT}
          />
        )}
      </ChartFrame>
      {Big(trip.spentOutsideDatesAUD).gt(0) && (
        <AppText variant="caption" color="text-muted">
          {t('chart.outsideDates', {
            amount: formatMoney(trip.spentOutsideDatesAUD, HOME_CURRENCY),
          })}
        </AppText>
      )}
    </Surface>
  );
}
