import { clamp } from 'date-fns/clamp';
import { endOfDay } from 'date-fns/endOfDay';
import { parseISO } from 'date-fns/parseISO';
import { useHomeSection } from '../../../api';
import type { Schemas } from '../../../api';
import { formatIsoDate } from '../../../utils/dates';
import { CashExpenseRow } from '../../groups';
import type { DatedRow } from '../../transactions';

/** An expense has no time of day, so this is the time within `date` nearest to `createdAt`. */
function estimatePaymentTime({ date, createdAt }: Schemas['Expense']): Date {
  const start = parseISO(date);
  return clamp(createdAt, { start, end: endOfDay(start) });
}

/** The rows of the user's latest cash expenses, without those dated in the future. */
export function useCashExpenseRows(): DatedRow[] {
  const expenses = useHomeSection('recentExpenses').data ?? [];
  const today = formatIsoDate(new Date());
  return expenses
    .filter(({ date }) => date <= today)
    .map((expense) => ({
      time: estimatePaymentTime(expense),
      element: <CashExpenseRow key={expense.id} expense={expense} />,
    }));
}
