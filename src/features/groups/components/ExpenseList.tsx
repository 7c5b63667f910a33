import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { listPageResults } from '../../../api';
import { PagedList, RowGroup } from '../../../components';
import type { ItemNeighbours } from '../../../components';
import { useTheme } from '../../../theme';
import { formatRelativeDay } from '../../../utils/dates';
import { useExpenses } from '../hooks/useExpenseQueries';
import { useQueuedExpenses } from '../hooks/useExpenseQueue';
import type { Expense } from '../types';
import { ExpenseRow } from './ExpenseRow';
import { ListCaption } from './ListCaption';
import { QueuedExpenseList } from './QueuedExpenseList';

interface ExpenseListProps extends PropsWithChildren {
  /** Null lists the personal expenses. */
  groupId: string | null;
  emptyState: ReactElement;
}

/** `children`, the queued expenses, then the rest by day. Its Screen sets `isScrollable={false}`. */
export function ExpenseList({
  groupId,
  emptyState,
  children,
}: ExpenseListProps) {
  const { tw } = useTheme();
  const { expensesQuery, groupDetail } = useExpenses(groupId);
  const days = expensesQuery.data?.pages.flatMap((page) => page.days) ?? [];
  const savedIds = new Set(
    listPageResults(expensesQuery.data).map(({ id }) => id)
  );
  // An expense whose response was lost is both saved and queued.
  const unsavedExpenses = useQueuedExpenses(groupId).filter(
    ({ request }) => !savedIds.has(request.id)
  );

  function renderExpense(
    expense: Expense,
    { previousItem, nextItem }: ItemNeighbours<Expense>
  ) {
    const isFirstOfDay = previousItem?.date !== expense.date;
    return (
      <View style={isFirstOfDay && tw`pt-3`}>
        {isFirstOfDay && (
          <ListCaption
            title={formatRelativeDay(expense.date)}
            totalAUD={days.find(({ date }) => date === expense.date)?.totalAUD}
          />
        )}
        <RowGroup
          isFirst={isFirstOfDay}
          isLast={nextItem?.date !== expense.date}
        >
          <ExpenseRow expense={expense} group={groupDetail} />
        </RowGroup>
      </View>
    );
  }

  return (
    <PagedList
      query={expensesQuery}
      header={
        <View style={tw.style('gap-3', savedIds.size === 0 && 'pb-3')}>
          {children}
          <QueuedExpenseList expenses={unsavedExpenses} />
        </View>
      }
      emptyState={unsavedExpenses.length > 0 ? <View /> : emptyState}
      renderItem={renderExpense}
    />
  );
}
