import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import {
  CURSOR_PAGINATION,
  PERSISTED,
  queryKeys,
  unwrapResponse,
  useApi,
} from '../../../api';

interface DebtListOptions {
  isOpenOnly?: boolean;
  isEnabled: boolean;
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
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.splitSummary,
    queryFn: () => unwrapResponse(api.GET('/splits/summary')),
    meta: PERSISTED,
  });
}

export function useOwnedSplits({ isOpenOnly, isEnabled }: DebtListOptions) {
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
    meta: PERSISTED,
  });
}

export function useShareRequests({ isOpenOnly, isEnabled }: DebtListOptions) {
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
