import {
  useInfiniteQuery,
  useMutation,
  useQueryClient,
} from '@tanstack/react-query';
import {
  CURSOR_PAGINATION,
  PERSISTED,
  invalidateResources,
  queryKeys,
  unwrapResponse,
  useApi,
  useHomeSection,
} from '../../../api';
import { useToast } from '../../../hooks';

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
  const { data } = useHomeSection('unreadCount');
  return data !== undefined && data.unreadCount > 0;
}

export function useRefetchInbox(): () => Promise<unknown> {
  const queryClient = useQueryClient();
  return () => invalidateResources(queryClient, ['notifications']);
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
