import { NotificationsProvider } from '../features/notifications';
import { cardScreens } from './groups/cardScreens';
import { loadScreens } from './groups/loadScreens';
import { notificationScreens } from './groups/notificationScreens';
import { helpScreens } from './groups/helpScreens';
import { personalDetailsScreens } from './groups/personalDetailsScreens';
import { securityScreens } from './groups/securityScreens';
import { sendScreens } from './groups/sendScreens';
import { splitScreens } from './groups/splitScreens';
import { transactionScreens } from './groups/transactionScreens';
import { walletScreens } from './groups/walletScreens';
import { DEFAULT_SCREEN_OPTIONS, Stack } from './Stack';
import { TabNavigator } from './TabNavigator';

function VerifiedStack() {
  return (
    <Stack.Navigator screenOptions={DEFAULT_SCREEN_OPTIONS}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      {walletScreens}
      {loadScreens}
      {sendScreens}
      {splitScreens}
      {notificationScreens}
      {cardScreens}
      {transactionScreens}
      {helpScreens}
      {personalDetailsScreens}
      {securityScreens}
    </Stack.Navigator>
  );
}

export function VerifiedNavigator() {
  return (
    <NotificationsProvider>
      <VerifiedStack />
    </NotificationsProvider>
  );
}
