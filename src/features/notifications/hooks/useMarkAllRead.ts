import { useMutation } from '@tanstack/react-query';
import { unwrapResponse, useApi } from '../../../api';
import { useToast } from '../../../components';
import { useRefetchInbox } from './useNotifications';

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
