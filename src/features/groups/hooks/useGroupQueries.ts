import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import {
  CURSOR_PAGINATION,
  PERSISTED,
  STALE_TIMES_MS,
  queryKeys,
  unwrapResponse,
  useApi,
} from '../../../api';
import type { Group } from '../types';

export function useGroupOverview(staleTime = STALE_TIMES_MS.short) {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.groupOverview,
    queryFn: () => unwrapResponse(api.GET('/groups')),
    staleTime,
    meta: PERSISTED,
  });
}

/** Stores every group's members and balances, so that any group takes an expense offline. */
export function usePrefetchGroups(): void {
  useGroupOverview(STALE_TIMES_MS.day);
}

/** The user's groups, most recently changed first. */
export function useGroups(): Group[] {
  return useGroupOverview().data?.groups ?? [];
}

export function useGroup(groupId?: string | null): Group | undefined {
  return useGroups().find(({ id }) => id === groupId);
}

export function useGroupLimits() {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.groupLimits,
    queryFn: () => unwrapResponse(api.GET('/groups/limits')),
    staleTime: STALE_TIMES_MS.day,
    meta: PERSISTED,
  });
}

export function useGroupChanges(id: string, expenseId?: string) {
  const api = useApi();
  return useInfiniteQuery({
    ...CURSOR_PAGINATION,
    queryKey: queryKeys.groupChanges({ groupId: id, expenseId }),
    queryFn: ({ pageParam: cursor }) =>
      unwrapResponse(
        api.GET('/groups/{id}/changes', {
          params: { path: { id }, query: { cursor, expenseId } },
        })
      ),
  });
}

export function useGroupPayments(id: string) {
  const api = useApi();
  return useInfiniteQuery({
    ...CURSOR_PAGINATION,
    queryKey: queryKeys.groupPayments(id),
    queryFn: ({ pageParam: cursor }) =>
      unwrapResponse(
        api.GET('/groups/{id}/payments', {
          params: { path: { id }, query: { cursor } },
        })
      ),
    meta: PERSISTED,
  });
}

export function useGroupTrip(id: string) {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.groupTrip(id),
    queryFn: () =>
      unwrapResponse(
        api.GET('/groups/{id}/trip', { params: { path: { id } } })
      ),
  });
}
