import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { PERSISTED, queryKeys, unwrapResponse, useApi } from '../../../api';
import type { Schemas } from '../../../api';
import { useToast } from '../../../hooks';

export function useNotificationPreferences() {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.notificationPreferences,
    queryFn: () => unwrapResponse(api.GET('/notification-preferences')),
    meta: PERSISTED,
  });
}

export function useUpdateNotificationPreference() {
  const api = useApi();
  const queryClient = useQueryClient();
  const { showErrorToast } = useToast();
  const queryKey = queryKeys.notificationPreferences;

  return useMutation({
    // Each response lists every preference, so updates run one at a time.
    scope: { id: 'notificationPreferences' },
    mutationFn: (body: Schemas['UpdateNotificationPreferenceRequest']) =>
      unwrapResponse(api.POST('/notification-preferences', { body })),
    async onSuccess(preferences) {
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(queryKey, preferences);
    },
    onError: showErrorToast,
  });
}
