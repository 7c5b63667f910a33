import { useTranslation } from 'react-i18next';
import { Notice, Screen } from '../../../components';
import type { StackScreenProps } from '../../../navigation/routes';
import { BalanceChart } from '../components/BalanceChart';
import { GroupFallbackScreen } from '../components/GroupFallbackScreen';
import { PayButtons } from '../components/PayButtons';
import { PaymentList } from '../components/PaymentList';
import { SuggestedPayments } from '../components/SuggestedPayments';
import { useQueuedExpenses } from '../hooks/useExpenseQueue';
import { useGroup, useGroupOverview } from '../hooks/useGroupQueries';

// People hand over cash on these figures, so they are fetched at every opening and refresh.
const STALE_TIME_MS = 0;

export function SettleUpScreen({ route }: StackScreenProps<'SettleUp'>) {
  const { t } = useTranslation('groups');
  const { groupId } = route.params;
  const overviewQuery = useGroupOverview(STALE_TIME_MS);
  const group = useGroup(groupId);
  const queuedCount = useQueuedExpenses(groupId).length;
  if (group === undefined) {
    return <GroupFallbackScreen groupId={groupId} />;
  }

  const mySuggestion = group.suggestedPayments.find(
    ({ fromMemberId }) => fromMemberId === group.myMemberId
  );
  return (
    <Screen
      title={t('settleUp.title')}
      query={overviewQuery}
      isScrollable={false}
      footer={
        mySuggestion && <PayButtons group={group} suggestion={mySuggestion} />
      }
    >
      <PaymentList group={group}>
        {queuedCount > 0 && (
          <Notice
            color="warning"
            message={t('settleUp.unsent', { count: queuedCount })}
          />
        )}
        <BalanceChart group={group} />
        <SuggestedPayments group={group} />
      </PaymentList>
    </Screen>
  );
}
