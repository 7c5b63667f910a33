import { useTranslation } from 'react-i18next';
import {
  QueryContent,
  Screen,
  Skeleton,
  SkeletonRows,
} from '../../../components';
import type { StackScreenProps } from '../../../navigation/routes';
import { tw } from '../../../theme';
import { OwnerActionRows } from '../components/OwnerActionRows';
import { RemindAllButton } from '../components/RemindAllButton';
import { ShareList } from '../components/ShareList';
import { ShareResponseButtons } from '../components/ShareResponseButtons';
import { SplitProgressPanel } from '../components/SplitProgressPanel';
import { useSplit } from '../hooks/useSplitQueries';
import type { Split } from '../types';

function renderFooter(split: Split) {
  if (split.isMine) {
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
  const splitQuery = useSplit(route.params.splitId);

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
            {split.isMine && <OwnerActionRows split={split} />}
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
