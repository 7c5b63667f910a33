import { useTranslation } from 'react-i18next';
import {
  QueryContent,
  Screen,
  Skeleton,
  SkeletonRows,
} from '../../../components';
import { useTheme } from '../../../theme';
import { DebtOverview, useSplitSummary } from '../../splits';
import { OverviewHeader } from '../components/OverviewHeader';
import { useGroupOverview } from '../hooks/useGroupQueries';

function OverviewSkeleton() {
  const { tw } = useTheme();
  return (
    <>
      <Skeleton style={tw`h-56`} />
      <SkeletonRows rowCount={2} />
    </>
  );
}

/** Groups and one-off splits, headed by their net amount. */
export function SplitOverviewScreen() {
  const { t } = useTranslation('splits');
  const overviewQuery = useGroupOverview();
  const summaryQuery = useSplitSummary();
  return (
    <Screen title={t('title')} query={overviewQuery} isScrollable={false}>
      <QueryContent query={summaryQuery} skeleton={<OverviewSkeleton />}>
        {(summary) => (
          <DebtOverview summary={summary}>
            <QueryContent query={overviewQuery} skeleton={<OverviewSkeleton />}>
              {(overview) => <OverviewHeader overview={overview} />}
            </QueryContent>
          </DebtOverview>
        )}
      </QueryContent>
    </Screen>
  );
}
