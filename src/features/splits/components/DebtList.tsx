import HandCoins from 'lucide-react-native/icons/hand-coins';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../api';
import { EmptyState, PagedList, RowGroup } from '../../../components';
import { useOwnedSplits, useShareRequests } from '../hooks/useSplitQueries';
import type { DebtDirection, Split } from '../types';
import { OwnedSplitRow } from './OwnedSplitRow';
import { ShareRequestRow } from './ShareRequestRow';

interface DebtListProps {
  direction: DebtDirection;
  isOpenOnly: boolean;
  header: ReactElement;
}

/** The shares that the user is asked to pay, or the splits that they own. */
export function DebtList({ direction, isOpenOnly, header }: DebtListProps) {
  const { t } = useTranslation('splits');
  const isOwedByMe = direction === 'owedByMe';
  const requestsQuery = useShareRequests({ isOpenOnly, isEnabled: isOwedByMe });
  const splitsQuery = useOwnedSplits({ isOpenOnly, isEnabled: !isOwedByMe });

  return (
    <PagedList<Schemas['ShareRequest'] | Split>
      query={isOwedByMe ? requestsQuery : splitsQuery}
      header={header}
      renderItem={(debt, { previousItem, nextItem }) => (
        <RowGroup isFirst={!previousItem} isLast={!nextItem}>
          {'shares' in debt ? (
            <OwnedSplitRow split={debt} />
          ) : (
            <ShareRequestRow request={debt} />
          )}
        </RowGroup>
      )}
      emptyState={
        <EmptyState
          icon={isOwedByMe ? HandCoins : Users}
          title={t(`empty.${direction}.title`)}
          message={t(`empty.${direction}.message`)}
        />
      }
    />
  );
}
