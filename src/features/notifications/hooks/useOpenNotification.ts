import { CommonActions, useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { unwrapResponse, useApi } from '../../../api';
import { getSubjectRoute } from '../subjectRoutes';
import type { Notification } from '../types';
import { useRefetchInbox } from './useNotifications';

/** Returns a function that opens a notification's subject and marks it as read. */
export function useOpenNotification(): (notification: Notification) => void {
  const api = useApi();
  const navigation = useNavigation();
  const refetchInbox = useRefetchInbox();
  // A failure shows no message: the subject still opens, and the item stays unread.
  const { mutate: markRead } = useMutation({
    mutationFn: (id: string) =>
      unwrapResponse(
        api.POST('/notifications/{id}/read', { params: { path: { id } } })
      ),
    onSuccess: refetchInbox,
  });

  return (notification) => {
    if (!notification.readAt) {
      markRead(notification.id);
    }
    const { name, params } = getSubjectRoute(notification);
    // Without `pop`, a second set of tabs would be pushed.
    navigation.dispatch(
      CommonActions.navigate(name, params, { pop: name === 'Tabs' })
    );
  };
}
