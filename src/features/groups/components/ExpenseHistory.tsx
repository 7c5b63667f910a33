import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { listPageResults } from '../../../api';
import {
  QueryContent,
  RowGroup,
  Section,
  SkeletonRows,
} from '../../../components';
import { useGroupChanges } from '../hooks/useGroupQueries';
import type { Group } from '../types';
import { ChangeRow } from './ChangeRow';

interface ExpenseHistoryProps {
  group: Group;
  expenseId: string;
}

export function ExpenseHistory({ group, expenseId }: ExpenseHistoryProps) {
  const { t } = useTranslation(['expenses', 'common']);
  const navigation = useNavigation();
  const changesQuery = useGroupChanges(group.id, expenseId);
  const seeAllAction = {
    label: t('common:actions.seeAll'),
    onPress: () =>
      navigation.navigate('GroupChanges', { groupId: group.id, expenseId }),
  };

  return (
    <Section
      title={t('detail.history')}
      action={changesQuery.hasNextPage ? seeAllAction : undefined}
    >
      <QueryContent
        query={changesQuery}
        skeleton={<SkeletonRows rowCount={1} />}
      >
        {(pages) => (
          <RowGroup>
            {listPageResults(pages).map((change) => (
              <ChangeRow key={change.id} group={group} change={change} />
            ))}
          </RowGroup>
        )}
      </QueryContent>
    </Section>
  );
}
