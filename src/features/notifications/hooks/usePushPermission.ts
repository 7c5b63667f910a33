import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { queryKeys } from '../../../api';
import type { PushPermission } from '../../../services';
import { usePushService } from './usePushService';

/** Refetches on return to the foreground, because the phone's settings can change it. */
export function usePushPermission(): PushPermission | undefined {
  const pushService = usePushService();
  return useQuery({
    queryKey: queryKeys.pushPermission,
    queryFn: () => pushService.getPermission(),
  }).data;
}

export function useRequestPushPermission() {
  const pushService = usePushService();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => pushService.requestPermission(),
    onSettled: () =>
      queryClient.invalidateQueries({ queryKey: queryKeys.pushPermission }),
  });
}
