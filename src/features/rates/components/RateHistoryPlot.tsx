import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, ChartFrame } from '../../../components';
import { useTheme } from '../../../theme';
import { formatRelativeDay } from '../../../utils/dates';
import { formatRateValue } from '../../../utils/money';
import { HISTORY_DAY_COUNT } from '../hooks/useRateHistory';
import { getRateRange } from '../rateScale';
import type { RateHistory } from '../types';
import { AverageComparison } from './AverageComparison';
import { RateLine } from './RateLine';

const CHART_HEIGHT = 76;

interface RateHistoryPlotProps {
  /** Has at least two points. */
  history: RateHistory;
  targetRate: string | undefined;
}

export function RateHistoryPlot({ history, targetRate }: RateHistoryPlotProps) {
  const { t } = useTranslation('rates');
  const { tw } = useTheme();
  const [touchedIndex, setTouchedIndex] = useState<number | null>(null);

  const rates = history.points.map(({ rate }) => rate);
  const lastIndex = rates.length - 1;
  const { minRate, maxRate } = getRateRange(rates);
  const touchedPoint =
    touchedIndex === null ? undefined : history.points[touchedIndex];

  return (
    <View style={tw`gap-3`}>
      <View style={tw`flex-row flex-wrap justify-between gap-x-3`}>
        <AppText variant="caption" color="text-muted">
          {touchedPoint
            ? formatRelativeDay(touchedPoint.date)
            : t('period', { dayCount: HISTORY_DAY_COUNT })}
        </AppText>
        {touchedPoint ? (
          <AppText variant="badge" style={tw`tabular-nums`}>
            {formatRateValue(touchedPoint.rate)} {history.toCurrency}
          </AppText>
        ) : (
          <AverageComparison
            percentAboveAverage={history.percentAboveAverage}
          />
        )}
      </View>
      <ChartFrame
        summary={t('summary', {
          fromCurrency: history.fromCurrency,
          toCurrency: history.toCurrency,
          dayCount: HISTORY_DAY_COUNT,
          minRate: formatRateValue(minRate),
          maxRate: formatRateValue(maxRate),
          currentRate: formatRateValue(history.currentRate),
        })}
        height={CHART_HEIGHT}
        onScrub={(fraction) =>
          setTouchedIndex(Math.round(fraction * lastIndex))
        }
        onScrubEnd={() => setTouchedIndex(null)}
      >
        {(width) => (
          <RateLine
            rates={rates}
            markedIndex={touchedIndex ?? lastIndex}
            targetRate={targetRate}
            width={width}
            height={CHART_HEIGHT}
          />
        )}
      </ChartFrame>
    </View>
  );
}
