import {
  InboxScreen,
  NotificationPreferencesScreen,
} from '../../features/notifications';
import { Stack } from '../Stack';

export const notificationScreens = (
  <Stack.Group>
    <Stack.Screen name="Inbox" component={InboxScreen} />
    <Stack.Screen
      name="NotificationPreferences"
      component={NotificationPreferencesScreen}
    />
  </Stack.Group>
);
