import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import {
  CURSOR_PAGINATION,
  PERSISTED,
  STALE_TIMES_MS,
  queryKeys,
  unwrapResponse,
  useApi,
  useHomeSection,
} from '../../../api';

interface DebtListOptions {
  isOpenOnly?: boolean;
  isEnabled: boolean;
  staleTime?: number;
}

export function useSplit(id: string) {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.split(id),
    queryFn: () =>
      unwrapResponse(api.GET('/splits/{id}', { params: { path: { id } } })),
    meta: PERSISTED,
  });
}

export function useSplitSummary() {
  return useHomeSection('splitSummary');
}

export function useOwnedSplits({
  isOpenOnly,
  isEnabled,
  staleTime = STALE_TIMES_MS.short,
}: DebtListOptions) {
  const state = isOpenOnly ? 'open' : undefined;
  const api = useApi();
  return useInfiniteQuery({
    ...CURSOR_PAGINATION,
    queryKey: queryKeys.ownedSplits(state),
    queryFn: ({ pageParam: cursor }) =>
      unwrapResponse(
        api.GET('/splits', { params: { query: { state, cursor } } })
      ),
    enabled: isEnabled,
    staleTime,
    meta: PERSISTED,
  });
}

export function useShareRequests({
  isOpenOnly,
  isEnabled,
  staleTime = STALE_TIMES_MS.short,
}: DebtListOptions) {
  const state = isOpenOnly ? 'requested' : undefined;
  const api = useApi();
  return useInfiniteQuery({
    ...CURSOR_PAGINATION,
    queryKey: queryKeys.shareRequests(state),
    queryFn: ({ pageParam: cursor }) =>
      unwrapResponse(
        api.GET('/split-shares', { params: { query: { state, cursor } } })
      ),
    enabled: isEnabled,
    staleTime,
    meta: PERSISTED,
  });
}

export function useSplitLimits() {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.splitLimits,
    queryFn: () => unwrapResponse(api.GET('/splits/limits')),
    meta: PERSISTED,
  });
}

export function useRecentParticipants() {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.recentParticipants,
    queryFn: () => unwrapResponse(api.GET('/splits/recent-participants')),
  });
}
