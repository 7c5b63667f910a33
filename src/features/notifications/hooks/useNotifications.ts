import {
  useInfiniteQuery,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import {
  CURSOR_PAGINATION,
  PERSISTED,
  queryKeys,
  unwrapResponse,
  useApi,
} from '../../../api';

export function useNotifications() {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: queryKeys.notifications,
    queryFn: ({ pageParam: cursor }) =>
      unwrapResponse(
        api.GET('/notifications', { params: { query: { cursor } } })
      ),
    ...CURSOR_PAGINATION,
    meta: PERSISTED,
  });
}

export function useHasUnread(): boolean {
  const api = useApi();
  const { data } = useQuery({
    queryKey: queryKeys.unreadCount,
    queryFn: () => unwrapResponse(api.GET('/notifications/unread-count')),
    meta: PERSISTED,
  });
  return data !== undefined && data.unreadCount > 0;
}

export function useRefetchInbox(): () => Promise<unknown> {
  const queryClient = useQueryClient();
  return () =>
    Promise.all([
      queryClient.invalidateQueries({ queryKey: queryKeys.notifications }),
      queryClient.invalidateQueries({ queryKey: queryKeys.unreadCount }),
    ]);
}
