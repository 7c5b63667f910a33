import { useIsFocused } from '@react-navigation/native';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import {
  invalidateResources,
  unwrapResponse,
  useApi,
  useIsOffline,
} from '../../../api';
import { useAppState } from '../../../hooks';

/** Marks a thread as read up to `messageId`, once the user is looking at it and is online. */
export function useMarkMessageRead(messageId: string | undefined): void {
  const api = useApi();
  const queryClient = useQueryClient();
  const isFocused = useIsFocused();
  const isActive = useAppState() === 'active';
  const isOffline = useIsOffline();
  // A failure shows no error: the thread only stays unread.
  const { mutate: markRead } = useMutation({
    mutationFn: (id: string) =>
      unwrapResponse(
        api.POST('/support-messages/{id}/read', { params: { path: { id } } })
      ),
    onSuccess: () =>
      invalidateResources(queryClient, ['notifications', 'support']),
  });

  useEffect(() => {
    if (messageId !== undefined && isFocused && isActive && !isOffline) {
      markRead(messageId);
    }
  }, [isActive, isFocused, isOffline, markRead, messageId]);
}
