import Big from 'big.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Surface } from '../../../components';
import { useTheme } from '../../../theme';
import { HOME_CURRENCY } from '../../../utils/currencies';
import { formatDateRange } from '../../../utils/dates';
import { formatDollars, formatMoney } from '../../../utils/money';
import { buildSpendingSeries } from '../spendingSeries';
import type { TripDetail } from '../types';
import { SpendingChart } from './SpendingChart';

interface SpendingChartPanelProps {
  trip: TripDetail;
}

export function SpendingChartPanel({ trip }: SpendingChartPanelProps) {
  const { t } = useTranslation('trips');
  const { tw } = useTheme();
  const [touchedIndex, setTouchedIndex] = useState<number>();
  const series = buildSpendingSeries(trip);
  const { interval, bars, defaultBar, budgetAUD } = series;
  const selectedBar =
    bars.find((_, index) => index === touchedIndex) ?? defaultBar;

  return (
    <Surface style={tw`gap-2`}>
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
      <SpendingChart
        trip={trip}
        series={series}
        selectedBar={selectedBar}
        onSelectBar={setTouchedIndex}
      />
      {budgetAUD && (
        <View style={tw`flex-row items-center gap-1`}>
          <View style={tw`h-0.5 w-1.5 bg-success`} />
          <View style={tw`mr-1 h-0.5 w-1.5 bg-success`} />
          <AppText variant="caption" color="text-muted" style={tw`shrink`}>
            {t(`chart.budgets.${interval}`, {
              amount: formatDollars(budgetAUD),
            })}
          </AppText>
        </View>
      )}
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
