import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import uuid from 'react-native-uuid';
import { IconBadge, ListRow, Pill, Touchable } from '../../../components';
import { useToast } from '../../../hooks';
import { useTheme } from '../../../theme';
import { formatRelativeDay } from '../../../utils/dates';
import { formatMoney } from '../../../utils/money';
import { CATEGORY_BADGES } from '../../transactions';
import { buildExpenseRequest, buildPurchaseDraft } from '../expenseRequests';
import { useCurrencyLookup } from '../hooks/useCurrencyLookup';
import { useExpenseQueue } from '../hooks/useExpenseQueue';
import type { Group, ShareablePurchase } from '../types';

interface ShareablePurchaseRowProps {
  group: Group;
  purchase: ShareablePurchase;
  isShared: boolean;
  onShare: () => void;
}

function SharingStatus({ transactionId }: ShareablePurchase) {
  const { t } = useTranslation('expenses');
  const { queuedExpenses } = useExpenseQueue();
  const expense = queuedExpenses.find(
    ({ request }) => request.sourceTransactionId === transactionId
  );
  if (expense === undefined) {
    return <Pill label={t('purchases.shared')} color="success" />;
  }
  return expense.state === 'rejected' ? (
    <Pill label={t('purchases.rejected')} color="danger" />
  ) : (
    <Pill label={t('purchases.queued')} color="text-muted" />
  );
}

export function ShareablePurchaseRow({
  group,
  purchase,
  isShared,
  onShare,
}: ShareablePurchaseRowProps) {
  const { t } = useTranslation('expenses');
  const { tw } = useTheme();
  const navigation = useNavigation();
  const { showErrorToast } = useToast();
  const lookUpCurrency = useCurrencyLookup();
  const { enqueueExpense } = useExpenseQueue();
  const { title, currency } = purchase;
  const amount = formatMoney(purchase.amount, currency);

  const sharing = useMutation({
    mutationFn() {
      const draft = buildPurchaseDraft(
        purchase,
        group,
        lookUpCurrency(currency, purchase.amount)
      );
      return enqueueExpense({
        ...buildExpenseRequest(uuid.v4(), draft),
        sourceTransactionId: purchase.transactionId,
      });
    },
    onSuccess: onShare,
    onError: showErrorToast,
  });

  function openForm(): void {
    navigation.navigate('AddExpense', { groupId: group.id, purchase });
  }

  return (
    <View style={tw`flex-row items-center gap-3`}>
      <View style={tw`flex-1`}>
        <ListRow
          title={title}
          maxTitleLines={2}
          subtitle={t('purchases.summary', {
            amount,
            date: formatRelativeDay(purchase.createdAt),
          })}
          leading={<IconBadge {...CATEGORY_BADGES[purchase.category]} />}
          trailing={null}
          onPress={isShared ? undefined : openForm}
        />
      </View>
      {isShared ? (
        <SharingStatus {...purchase} />
      ) : (
        <Touchable
          aria-label={t('purchases.shareLabel', { title, amount })}
          isDisabled={sharing.isPending}
          onPress={sharing.mutate}
          style={tw`min-h-11 justify-center`}
        >
          <Pill label={t('purchases.share')} color="accent" />
        </Touchable>
      )}
    </View>
  );
}
