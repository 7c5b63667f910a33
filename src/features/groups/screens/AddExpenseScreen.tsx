import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import uuid from 'react-native-uuid';
import { useIsOffline } from '../../../api';
import { Screen } from '../../../components';
import { useToast } from '../../../hooks';
import type { StackScreenProps } from '../../../navigation/routes';
import { ExpenseForm } from '../components/ExpenseForm';
import type { ExpenseDraft } from '../expenseDraft';
import { buildExpenseRequest } from '../expenseRequests';
import { useExpenseForm } from '../hooks/useExpenseForm';
import { useExpenseQueue } from '../hooks/useExpenseQueue';
import { useInitialDraft, useLastSelection } from '../hooks/useInitialDraft';

interface NewExpenseFormProps {
  initialDraft: ExpenseDraft;
  sourceTransactionId?: string;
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
    await enqueueExpense(
      {
        ...buildExpenseRequest(uuid.v4(), draft),
        sourceTransactionId,
      },
      draft.receipt
    );
    const offlineMessage = t(
      draft.receipt ? 'queue.savedOfflineWithReceipt' : 'queue.savedOffline'
    );
    showToast(isOffline ? offlineMessage : t('queue.saved'));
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
  const initialDraft = useInitialDraft(params);
  if (initialDraft === undefined) {
    return <Screen title={t('add')} headerVariant="close" />;
  }
  return (
    <NewExpenseForm
      initialDraft={initialDraft}
      sourceTransactionId={params?.purchase?.transactionId}
    />
  );
}
