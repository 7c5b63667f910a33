import {
  CommonActions,
  NavigationContainerRefContext,
  StackActions,
  useNavigation,
} from '@react-navigation/native';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useContext } from 'react';
import { queryKeys, unwrapResponse, useApi } from '../../../api';
import type { Schemas } from '../../../api';
import type { StackRoute } from '../../../navigation/routes';
import { useCelebrateReceivedMoney } from '../components/CelebrationProvider';
import { getSubjectRoute } from '../subjectRoutes';
import type { Notification } from '../types';
import { useRefetchInbox } from './useNotifications';

/** Returns whether `currentRoute` is the screen of `route`, open for a different record. */
function showsOtherRecord(
  currentRoute: { name: string; params?: object } | undefined,
  { name, params }: StackRoute
): boolean {
  const currentValues = Object.values(currentRoute?.params ?? {});
  return (
    currentRoute?.name === name &&
    Object.values(params ?? {}).some((id) => !currentValues.includes(id))
  );
}

/** Returns a function that opens a notification's subject and marks it as read. */
export function useOpenNotification(): (notification: Notification) => void {
  const api = useApi();
  const navigation = useNavigation();
  const navigationContainer = useContext(NavigationContainerRefContext);
  const queryClient = useQueryClient();
  const celebrateReceivedMoney = useCelebrateReceivedMoney();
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
    celebrateReceivedMoney(notification);
    const cards = queryClient.getQueryData<Schemas['Card'][]>(queryKeys.cards);
    const route = getSubjectRoute(notification, cards ?? []);
    const { name, params } = route;
    const routeNames = navigationContainer?.getRootState()?.routeNames;
    // Sign-up has few screens, and shows the outcome of the identity check by itself.
    if (routeNames && !routeNames.includes(name)) {
      return;
    }
    // `navigate` would replace the open record. Without `pop`, it would push a second set of tabs.
    navigation.dispatch(
      showsOtherRecord(navigationContainer?.getCurrentRoute(), route)
        ? StackActions.push(name, params)
        : CommonActions.navigate(name, params, { pop: name === 'Tabs' })
    );
  };
}
