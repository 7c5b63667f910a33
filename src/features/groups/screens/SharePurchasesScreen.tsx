import CreditCard from 'lucide-react-native/icons/credit-card';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  EmptyState,
  Notice,
  QueryContent,
  RowGroup,
  Screen,
} from '../../../components';
import { useToast } from '../../../hooks';
import type { StackScreenProps } from '../../../navigation/routes';
import { GroupFallbackScreen } from '../components/GroupFallbackScreen';
import { ShareablePurchaseRow } from '../components/ShareablePurchaseRow';
import { useExpenses } from '../hooks/useExpenseQueries';
import { useGroup } from '../hooks/useGroupQueries';
import { useShareablePurchases } from '../hooks/useShareablePurchases';
import type { ShareablePurchase } from '../types';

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
  // A shared row stays, or a double tap would share the purchase that moves into its position.
  const [sharedPurchases, setSharedPurchases] = useState<ShareablePurchase[]>(
    []
  );
  if (group === undefined) {
    return <GroupFallbackScreen groupId={groupId} />;
  }

  const sharedIds = sharedPurchases.map(({ transactionId }) => transactionId);
  const listedPurchases = purchases
    .filter(({ transactionId }) => !sharedIds.includes(transactionId))
    .concat(sharedPurchases)
    .sort(
      (first, second) =>
        Date.parse(second.createdAt) - Date.parse(first.createdAt)
    );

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
          listedPurchases.length === 0 ? (
            <EmptyState
              icon={CreditCard}
              title={t('purchases.emptyTitle')}
              message={t('purchases.emptyMessage')}
            />
          ) : (
            <>
              <Notice message={t('purchases.hint', { name: group.name })} />
              <RowGroup>
                {listedPurchases.map((purchase) => (
                  <ShareablePurchaseRow
                    key={purchase.transactionId}
                    group={group}
                    purchase={purchase}
                    isShared={sharedPurchases.includes(purchase)}
                    onShare={() =>
                      setSharedPurchases((others) => [...others, purchase])
                    }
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
