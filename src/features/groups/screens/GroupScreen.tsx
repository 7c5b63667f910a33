import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Settings from 'lucide-react-native/icons/settings';
import { useTranslation } from 'react-i18next';
import { EmptyState, IconButton, Screen } from '../../../components';
import type { StackScreenProps } from '../../../navigation/routes';
import { ExpenseList } from '../components/ExpenseList';
import { GroupFallbackScreen } from '../components/GroupFallbackScreen';
import { GroupPanel } from '../components/GroupPanel';
import { PurchasePrompt } from '../components/PurchasePrompt';
import { useExpenses } from '../hooks/useExpenseQueries';
import { useGroup } from '../hooks/useGroupQueries';

export function GroupScreen({ navigation, route }: StackScreenProps<'Group'>) {
  const { t } = useTranslation('groups');
  const { groupId } = route.params;
  const group = useGroup(groupId);
  const { expensesQuery, groupDetail } = useExpenses(groupId);
  if (group === undefined) {
    return <GroupFallbackScreen groupId={groupId} />;
  }

  // The two queries are refetched separately, so either can have the newer balance.
  const isDetailNewer =
    groupDetail !== undefined &&
    Date.parse(groupDetail.updatedAt) > Date.parse(group.updatedAt);
  return (
    <Screen
      title={group.name}
      headerAction={
        <IconButton
          icon={Settings}
          label={t('settings.title')}
          onPress={() => navigation.navigate('GroupSettings', { groupId })}
        />
      }
      query={expensesQuery}
      isScrollable={false}
    >
      <ExpenseList
        groupId={groupId}
        emptyState={
          <EmptyState
            icon={ReceiptText}
            title={t('group.emptyTitle')}
            message={t('group.emptyMessage')}
          />
        }
      >
        <GroupPanel group={isDetailNewer ? groupDetail : group} />
        <PurchasePrompt groupId={groupId} />
      </ExpenseList>
    </Screen>
  );
}
