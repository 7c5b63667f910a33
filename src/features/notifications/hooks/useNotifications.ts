import {
  useInfiniteQuery,
  useMutation,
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
import { useToast } from '../../../components';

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

export function useMarkAllRead() {
  const api = useApi();
  const refetchInbox = useRefetchInbox();
  const { showErrorToast } = useToast();
  return useMutation({
    mutationFn: () => unwrapResponse(api.POST('/notifications/read')),
    onSuccess: refetchInbox,
    onError: showErrorToast,
  });
}
