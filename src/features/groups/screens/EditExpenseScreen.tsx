import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { StackScreenProps } from '../../../navigation/routes';
import { ConflictNotice } from '../components/ConflictNotice';
import { ExpenseForm } from '../components/ExpenseForm';
import type { ExpenseDraft } from '../expenseDraft';
import {
  buildExpenseDraft,
  buildExpenseUpdate,
  mergeDrafts,
} from '../expenseRequests';
import { useCurrencyLookup } from '../hooks/useCurrencyLookup';
import { useExpenseForm } from '../hooks/useExpenseForm';
import { useExpense } from '../hooks/useExpenseQueries';
import { useUpdateExpense } from '../hooks/useGroupMutations';
import { useGroup } from '../hooks/useGroupQueries';
import type { Expense } from '../types';

export function EditExpenseScreen({
  navigation,
  route,
}: StackScreenProps<'EditExpense'>) {
  const { t } = useTranslation('expenses');
  const [baseExpense, setBaseExpense] = useState(route.params.expense);
  const { data: latestExpense = baseExpense } = useExpense(baseExpense.id);
  const update = useUpdateExpense(baseExpense.id);
  const group = useGroup(baseExpense.groupId);
  const lookUpCurrency = useCurrencyLookup();

  function buildDraft(expense: Expense): ExpenseDraft {
    return buildExpenseDraft(
      expense,
      group,
      lookUpCurrency(expense.currency, expense.amount)
    );
  }

  // Rebuilding it after a member joins would make the unchanged shares differ from it.
  const [baseDraft, setBaseDraft] = useState(() => buildDraft(baseExpense));
  const schemaForm = useExpenseForm(baseDraft, async (draft) => {
    await update.mutateAsync(buildExpenseUpdate(baseExpense, baseDraft, draft));
    navigation.goBack();
  });
  const { form, clearSubmitError } = schemaForm;
  // The user's own update raises the version too.
  const hasConflict =
    latestExpense.version > baseExpense.version &&
    !update.isPending &&
    !update.isSuccess;

  function handleMerge(): void {
    const latestDraft = buildDraft(latestExpense);
    const draft = mergeDrafts(baseDraft, form.getValues(), latestDraft);
    form.reset(draft, { keepDefaultValues: true });
    clearSubmitError();
    setBaseExpense(latestExpense);
    setBaseDraft(latestDraft);
  }

  return (
    <ExpenseForm
      title={t('form.editTitle')}
      schemaForm={schemaForm}
      isPurchase={baseExpense.rateSource === 'purchase'}
      isSaved
      isAuthor={baseExpense.isAuthor}
      removedMembers={route.params.removedMembers}
      notice={
        hasConflict && (
          <ConflictNotice
            isDeleted={latestExpense.isDeleted}
            onMerge={handleMerge}
          />
        )
      }
    />
  );
}
