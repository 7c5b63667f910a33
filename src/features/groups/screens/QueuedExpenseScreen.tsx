import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useTranslation } from 'react-i18next';
import { EmptyState, Notice, Screen } from '../../../components';
import { useToast } from '../../../hooks';
import type { StackScreenProps } from '../../../navigation/routes';
import { ConfirmButton } from '../components/ConfirmButton';
import { ExpenseForm } from '../components/ExpenseForm';
import { usePauseExpense } from '../components/ExpenseSenderProvider';
import { buildExpenseRequest, buildRequestDraft } from '../expenseRequests';
import { useCurrencyLookup } from '../hooks/useCurrencyLookup';
import { useExpenseForm } from '../hooks/useExpenseForm';
import { isEditable, useExpenseQueue } from '../hooks/useExpenseQueue';
import { useGroup } from '../hooks/useGroupQueries';

/** Edits or discards an expense that the server does not have. */
export function QueuedExpenseScreen({
  navigation,
  route,
}: StackScreenProps<'QueuedExpense'>) {
  const { t } = useTranslation(['expenses', 'common']);
  const { request } = route.params;
  const { id, sourceTransactionId } = request;
  const { showErrorToast } = useToast();
  const group = useGroup(request.groupId);
  const lookUpCurrency = useCurrencyLookup();
  const { queuedExpenses, requeueExpense, discardExpense } = useExpenseQueue();
  const expense = queuedExpenses.find(
    (candidate) => candidate.request.id === id
  );
  const isLocked = expense === undefined || !isEditable(expense);
  // A reconnection would otherwise send the stored request, without the typed changes.
  usePauseExpense(id, !isLocked);

  const currency = lookUpCurrency(request.currency, request.amount);
  const schemaForm = useExpenseForm(
    {
      ...buildRequestDraft(request, group, currency),
      receipt: expense?.receipt ?? null,
    },
    async (draft) => {
      await requeueExpense(
        {
          ...buildExpenseRequest(id, draft),
          sourceTransactionId,
        },
        draft.receipt
      );
      navigation.goBack();
    }
  );

  function handleDiscard(): void {
    // Unsaved input would ask for a second confirmation.
    schemaForm.form.reset();
    discardExpense(id).then(() => navigation.goBack(), showErrorToast);
  }

  // A closing screen keeps its form while it slides away.
  if (isLocked && navigation.isFocused()) {
    return (
      <Screen title={request.title} headerVariant="close">
        <EmptyState
          icon={CloudUpload}
          title={t('queue.lockedTitle')}
          message={t('queue.lockedMessage')}
        />
      </Screen>
    );
  }
  return (
    <ExpenseForm
      title={t('form.editTitle')}
      schemaForm={schemaForm}
      isPurchase={sourceTransactionId !== undefined}
      notice={
        expense?.rejectionReason !== undefined && (
          <Notice
            color="danger"
            title={t('queue.rejectedTitle')}
            message={expense.rejectionReason}
          />
        )
      }
      secondaryAction={
        <ConfirmButton
          label={t('queue.discard')}
          title={t('queue.discardTitle')}
          message={t('queue.discardMessage')}
          confirmLabel={t('common:discard.confirm')}
          requiresConnection={false}
          onConfirm={handleDiscard}
        />
      }
    />
  );
}
