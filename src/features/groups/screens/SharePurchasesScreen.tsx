import CreditCard from 'lucide-react-native/icons/credit-card';
import { useTranslation } from 'react-i18next';
import {
  Button,
  EmptyState,
  Notice,
  QueryContent,
  RowGroup,
  Screen,
  useToast,
} from '../../../components';
import type { StackScreenProps } from '../../../navigation/routes';
import { GroupFallbackScreen } from '../components/GroupFallbackScreen';
import { ShareablePurchaseRow } from '../components/ShareablePurchaseRow';
import { useExpenses } from '../hooks/useExpenseQueries';
import { useGroup } from '../hooks/useGroupQueries';
import { useShareablePurchases } from '../hooks/useShareablePurchases';

export function SharePurchasesScreen({
  navigation,
  route,
}: StackScreenProps<'SharePurchases'>) {
  const { t } = useTranslation('expenses');
  const { groupId } = route.params;
  const { showErrorToast } = useToast();
  const group = useGroup(groupId);
  const { expensesQuery } = useExpenses(groupId);
  const { purchases, suggestedPurchases, dismissPurchases } =
    useShareablePurchases(groupId);
  if (group === undefined) {
    return <GroupFallbackScreen groupId={groupId} />;
  }

  return (
    <Screen
      title={t('purchases.title')}
      query={expensesQuery}
      footer={
        suggestedPurchases.length > 0 && (
          <Button
            label={t('purchases.dismiss')}
            variant="secondary"
            onPress={() =>
              dismissPurchases().then(() => navigation.goBack(), showErrorToast)
            }
          />
        )
      }
    >
      <QueryContent query={expensesQuery}>
        {() =>
          purchases.length === 0 ? (
            <EmptyState
              icon={CreditCard}
              title={t('purchases.emptyTitle')}
              message={t('purchases.emptyMessage')}
            />
          ) : (
            <>
              <Notice message={t('purchases.hint', { name: group.name })} />
              <RowGroup>
                {purchases.map((purchase) => (
                  <ShareablePurchaseRow
                    key={purchase.transactionId}
                    group={group}
                    purchase={purchase}
                  />
                ))}
              </RowGroup>
            </>
          )
        }
      </QueryContent>
    </Screen>
  );
}
