import ChartLine from 'lucide-react-native/icons/chart-line';
import { useTranslation } from 'react-i18next';
import { IconBadge, ListRow, RetryRow, Skeleton } from '../../../components';
import { useTheme } from '../../../theme';
import { RateAgeCaption } from '../../wallets';
import { useRateHistory } from '../hooks/useRateHistory';
import type { CurrencyPair } from '../types';
import { RateHistoryPlot } from './RateHistoryPlot';

const MIN_POINT_COUNT = 2;

interface RateChartProps extends CurrencyPair {
  /** Drawn as a dashed line. */
  targetRate?: string;
}

/** The pair's recent rates. Its states are compact, because it is never a screen's main content. */
export function RateChart({ targetRate, ...pair }: RateChartProps) {
  const { t } = useTranslation('rates');
  const { tw } = useTheme();
  const historyQuery = useRateHistory(pair);
  const { data: history, isLoadingError, refetch } = historyQuery;

  if (isLoadingError) {
    return <RetryRow title={t('loadFailed')} onRetry={refetch} />;
  }
  if (history === undefined) {
    return <Skeleton style={tw`h-[106px] rounded-control`} />;
  }
  return (
    <>
      {history.points.length < MIN_POINT_COUNT ? (
        <ListRow
          title={t('noHistory.title')}
          subtitle={t('noHistory.message')}
          leading={<IconBadge icon={ChartLine} />}
        />
      ) : (
        <RateHistoryPlot history={history} targetRate={targetRate} />
      )}
      <RateAgeCaption
        values={[history]}
        query={historyQuery}
        style={tw`mt-3`}
      />
    </>
  );
}
