import HandCoins from 'lucide-react-native/icons/hand-coins';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { EmptyState, PagedList, RowGroup } from '../../../components';
import { useOwnedSplits, useShareRequests } from '../hooks/useSplitQueries';
import { OwnedSplitRow } from './OwnedSplitRow';
import { ShareRequestRow } from './ShareRequestRow';

interface DebtListProps {
  isOpenOnly: boolean;
}

export function ShareRequestList({ isOpenOnly }: DebtListProps) {
  const { t } = useTranslation('splits');
  const requestsQuery = useShareRequests({ isOpenOnly });
  return (
    <PagedList
      query={requestsQuery}
      renderItem={(request, { previousItem, nextItem }) => (
        <RowGroup isFirst={!previousItem} isLast={!nextItem}>
          <ShareRequestRow request={request} />
        </RowGroup>
      )}
      emptyState={
        <EmptyState
          icon={HandCoins}
          title={t('empty.owedByMe.title')}
          message={t('empty.owedByMe.message')}
        />
      }
    />
  );
}

export function OwnedSplitList({ isOpenOnly }: DebtListProps) {
  const { t } = useTranslation('splits');
  const splitsQuery = useOwnedSplits({ isOpenOnly });
  return (
    <PagedList
      query={splitsQuery}
      renderItem={(split, { previousItem, nextItem }) => (
        <RowGroup isFirst={!previousItem} isLast={!nextItem}>
          <OwnedSplitRow split={split} />
        </RowGroup>
      )}
      emptyState={
        <EmptyState
          icon={Users}
          title={t('empty.owedToMe.title')}
          message={t('empty.owedToMe.message')}
        />
      }
    />
  );
}
