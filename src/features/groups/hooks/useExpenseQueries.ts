import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import type { InfiniteData, QueryClient } from '@tanstack/react-query';
import {
  CURSOR_PAGINATION,
  PERSISTED,
  listPageResults,
  queryKeys,
  unwrapResponse,
  useApi,
} from '../../../api';
import type { ApiClient, Schemas } from '../../../api';
import type { Expense } from '../types';

type GroupDetail = Omit<Schemas['GroupDetail'], 'expenses'>;
type ExpensePage = Schemas['ExpensePage'] & { groupDetail?: GroupDetail };

async function fetchExpensePage(
  api: ApiClient,
  groupId?: string,
  cursor?: string
): Promise<ExpensePage> {
  if (groupId === undefined || cursor !== undefined) {
    return unwrapResponse(
      api.GET('/expenses', { params: { query: { groupId, cursor } } })
    );
  }
  const { expenses, ...groupDetail } = await unwrapResponse(
    api.GET('/groups/{id}', { params: { path: { id: groupId } } })
  );
  return { ...expenses, groupDetail };
}

/** A group's expenses and details, in one request, or the personal expenses if `groupId` is null. */
export function useExpenses(groupId: string | null) {
  const api = useApi();
  const expensesQuery = useInfiniteQuery({
    ...CURSOR_PAGINATION,
    queryKey: queryKeys.expenses(groupId),
    queryFn: ({ pageParam: cursor }) =>
      fetchExpensePage(api, groupId ?? undefined, cursor),
    meta: PERSISTED,
  });
  return {
    expensesQuery,
    groupDetail: expensesQuery.data?.pages[0]?.groupDetail,
  };
}

/** Returns the newest expense of a group, if the group's list is cached. */
export function findLatestCachedExpense(
  queryClient: QueryClient,
  groupId: string
): Expense | undefined {
  const queryKey = queryKeys.expenses(groupId);
  return listPageResults(
    queryClient.getQueryData<InfiniteData<ExpensePage>>(queryKey)
  )[0];
}

/** Inserts a new `expense` into its cached list, which then shows it even if no refetch succeeds. */
export function insertCachedExpense(
  queryClient: QueryClient,
  expense: Expense
): void {
  const queryKey = queryKeys.expenses(expense.groupId);
  const { data, dataUpdatedAt } =
    queryClient.getQueryState<InfiniteData<ExpensePage>>(queryKey) ?? {};
  const [firstPage, ...otherPages] = data?.pages ?? [];
  const isListed = listPageResults(data).some(({ id }) => id === expense.id);
  if (firstPage === undefined || isListed || expense.isDeleted) {
    return;
  }
  const results = [
    ...firstPage.results.filter(({ date }) => date > expense.date),
    expense,
    ...firstPage.results.filter(({ date }) => date <= expense.date),
  ];
  // The cached total of that day excludes `expense`.
  const days = firstPage.days.filter(({ date }) => date !== expense.date);
  queryClient.setQueryData(
    queryKey,
    { ...data, pages: [{ ...firstPage, results, days }, ...otherPages] },
    { updatedAt: dataUpdatedAt }
  );
}

export function useExpense(id: string) {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.expense(id),
    queryFn: () =>
      unwrapResponse(api.GET('/expenses/{id}', { params: { path: { id } } })),
  });
}
