import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import uuid from 'react-native-uuid';
import { useIsOffline } from '../../../api';
import { Screen, useToast } from '../../../components';
import type { StackScreenProps } from '../../../navigation/routes';
import { HOME_CURRENCY } from '../../../utils/currencies';
import { useTripCurrency } from '../../trips';
import { ExpenseForm } from '../components/ExpenseForm';
import type { ExpenseDraft } from '../expenseDraft';
import {
  buildEmptyDraft,
  buildExpenseRequest,
  buildPurchaseDraft,
} from '../expenseRequests';
import { useCurrencyLookup } from '../hooks/useCurrencyLookup';
import { useExpenseForm } from '../hooks/useExpenseForm';
import { useExpenseQueue } from '../hooks/useExpenseQueue';
import { useGroups } from '../hooks/useGroupQueries';
import { useStoredValue } from '../hooks/useStoredValue';

interface LastSelection {
  groupId: string | null;
  currency: string;
}

interface NewExpenseFormProps {
  initialDraft: ExpenseDraft;
  sourceTransactionId?: string;
}

function useLastSelection() {
  return useStoredValue<LastSelection>('lastExpenseSelection', {
    groupId: null,
    currency: HOME_CURRENCY,
  });
}

function NewExpenseForm({
  initialDraft,
  sourceTransactionId,
}: NewExpenseFormProps) {
  const { t } = useTranslation('expenses');
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const { showToast } = useToast();
  const { enqueueExpense } = useExpenseQueue();
  const lastSelection = useLastSelection();

  const schemaForm = useExpenseForm(initialDraft, async (draft) => {
    await lastSelection.updateValue(({ groupId }) => ({
      groupId: draft.groupId ?? groupId,
      currency: draft.currency.code,
    }));
    await enqueueExpense({
      ...buildExpenseRequest(uuid.v4(), draft),
      sourceTransactionId,
    });
    showToast(t(isOffline ? 'queue.savedOffline' : 'queue.saved'));
    navigation.goBack();
  });

  return (
    <ExpenseForm
      title={t('add')}
      schemaForm={schemaForm}
      isPurchase={sourceTransactionId !== undefined}
    />
  );
}

export function AddExpenseScreen({
  route: { params },
}: StackScreenProps<'AddExpense'>) {
  const { t } = useTranslation('expenses');
  const groups = useGroups();
  const tripCurrency = useTripCurrency();
  const lookUpCurrency = useCurrencyLookup();
  const { value: lastSelection, isLoading } = useLastSelection();
  if (isLoading) {
    return <Screen title={t('add')} headerVariant="close" />;
  }

  const group = params
    ? groups.find(({ id }) => id === params.groupId)
    : (groups.find(({ id }) => id === lastSelection.groupId) ?? groups[0]);
  const purchase = params?.purchase;
  const initialDraft = purchase
    ? buildPurchaseDraft(
        purchase,
        group,
        lookUpCurrency(purchase.currency, purchase.amount)
      )
    : buildEmptyDraft(
        group,
        lookUpCurrency(tripCurrency ?? lastSelection.currency)
      );
  return (
    <NewExpenseForm
      initialDraft={initialDraft}
      sourceTransactionId={purchase?.transactionId}
    />
  );
}
