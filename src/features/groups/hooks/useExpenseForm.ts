import { useWatch } from 'react-hook-form';
import { useSchemaForm } from '../../../hooks';
import type { ExpenseDraft } from '../expenseDraft';
import { buildExpenseSchema } from '../expenseSchema';
import { useGroupLimits } from './useGroupQueries';

export function useExpenseForm(
  defaultValues: ExpenseDraft,
  onSubmit: (draft: ExpenseDraft) => Promise<void>
) {
  const schema = buildExpenseSchema(useGroupLimits().data);
  return useSchemaForm({ schema, defaultValues, onSubmit });
}

/** Returns the current values of the enclosing ExpenseForm. */
export function useDraft(): ExpenseDraft {
  // Every field has a default value, so none is undefined.
  return useWatch() as ExpenseDraft;
}
