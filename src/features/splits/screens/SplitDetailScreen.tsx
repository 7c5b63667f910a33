import Ban from 'lucide-react-native/icons/ban';
import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '../../../api';
import {
  QueryContent,
  Screen,
  Skeleton,
  SkeletonRows,
  StatusMessage,
} from '../../../components';
import type { StackScreenProps } from '../../../navigation/routes';
import { useTheme } from '../../../theme';
import { CostTripPanel } from '../../trips';
import { OwnerActionRows } from '../components/OwnerActionRows';
import { RemindAllButton } from '../components/RemindAllButton';
import { RepayButton } from '../components/RepayButton';
import { ShareList } from '../components/ShareList';
import { ShareResponseButtons } from '../components/ShareResponseButtons';
import { SplitProgressPanel } from '../components/SplitProgressPanel';
import { useSplit } from '../hooks/useSplitQueries';
import { findRepayableShare } from '../shareActions';
import type { Split } from '../types';

function renderFooter(split: Split) {
  if (split.isMine) {
    const repayableShare = findRepayableShare(split);
    if (repayableShare) {
      return <RepayButton split={split} share={repayableShare} />;
    }
    return split.state === 'open' && <RemindAllButton split={split} />;
  }
  const unpaidShare = split.shares.find(
    ({ isMine, state }) => isMine && state === 'requested'
  );
  return (
    unpaidShare && <ShareResponseButtons split={split} share={unpaidShare} />
  );
}

export function SplitDetailScreen({ route }: StackScreenProps<'SplitDetail'>) {
  const { t } = useTranslation('splits');
  const { tw } = useTheme();
  const splitQuery = useSplit(route.params.splitId);

  // Access ends with the user's request, so a stored copy of the split is not shown.
  if (hasErrorCode(splitQuery.error, 'not_found')) {
    return (
      <Screen title={t('detail.title')}>
        <StatusMessage
          icon={Ban}
          color="text-muted"
          title={t('detail.unavailable.title')}
          message={t('detail.unavailable.message')}
        />
      </Screen>
    );
  }
  return (
    <Screen
      title={t('detail.title')}
      query={splitQuery}
      footer={splitQuery.data && renderFooter(splitQuery.data)}
    >
      <QueryContent
        query={splitQuery}
        skeleton={
          <>
            <Skeleton style={tw`h-39`} />
            <SkeletonRows />
          </>
        }
      >
        {(split) => (
          <>
            <SplitProgressPanel split={split} />
            <ShareList split={split} />
            <CostTripPanel recordId={split.id} />
            {split.isMine && <OwnerActionRows split={split} />}
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
