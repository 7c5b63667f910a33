import ListChecks from 'lucide-react-native/icons/list-checks';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../api';
import { EmptyState, PagedList, RowGroup, Screen } from '../../../components';
import type { StackScreenProps } from '../../../navigation/routes';
import { ChangeRow } from '../components/ChangeRow';
import { GroupFallbackScreen } from '../components/GroupFallbackScreen';
import { useGroup, useGroupChanges } from '../hooks/useGroupQueries';

export function GroupChangesScreen({
  navigation,
  route,
}: StackScreenProps<'GroupChanges'>) {
  const { t } = useTranslation('groups');
  const { groupId } = route.params;
  const group = useGroup(groupId);
  const changesQuery = useGroupChanges(groupId, route.params.expenseId);
  if (group === undefined) {
    return <GroupFallbackScreen groupId={groupId} />;
  }

  function getPressHandler({ expenseId }: Schemas['GroupChange']) {
    return expenseId === null
      ? undefined
      : () => navigation.navigate('ExpenseDetail', { expenseId });
  }

  return (
    <Screen
      title={t('changes.title')}
      query={changesQuery}
      isScrollable={false}
    >
      <PagedList
        query={changesQuery}
        renderItem={(change, { previousItem, nextItem }) => (
          <RowGroup isFirst={!previousItem} isLast={!nextItem}>
            <ChangeRow
              group={group}
              change={change}
              onPress={getPressHandler(change)}
            />
          </RowGroup>
        )}
        emptyState={
          <EmptyState
            icon={ListChecks}
            title={t('changes.emptyTitle')}
            message={t('changes.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
