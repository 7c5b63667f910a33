import { useMutation } from '@tanstack/react-query';
import { readData, useApi } from '../../../api';
import { useToast } from '../../../components';
import { useRefetchInbox } from './useNotifications';

export function useMarkAllRead() {
  const api = useApi();
  const refetchInbox = useRefetchInbox();
  const { showErrorToast } = useToast();
  return useMutation({
    mutationFn: () => readData(api.POST('/notifications/read')),
    onSuccess: refetchInbox,
    onError: showErrorToast,
  });
}
