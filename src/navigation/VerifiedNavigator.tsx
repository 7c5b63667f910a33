import { usePrefetchSupportContact } from '../features/help';
import { NotificationsProvider } from '../features/notifications';
import { StudentIdDataLoader } from '../features/offers';
import { PriceCheckDataLoader } from '../features/price-check';
import { SplitDataLoader } from '../features/splits';
import { cardScreens } from './groups/cardScreens';
import { helpScreens } from './groups/helpScreens';
import { loadScreens } from './groups/loadScreens';
import { notificationScreens } from './groups/notificationScreens';
import { offerScreens } from './groups/offerScreens';
import { rateScreens } from './groups/rateScreens';
import { sendScreens } from './groups/sendScreens';
import { settingsScreens } from './groups/settingsScreens';
import { splitScreens } from './groups/splitScreens';
import { transactionScreens } from './groups/transactionScreens';
import { tripScreens } from './groups/tripScreens';
import { walletScreens } from './groups/walletScreens';
import { PendingLinkOpener } from './PendingLinkProvider';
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
      {tripScreens}
      {rateScreens}
      {offerScreens}
      {helpScreens}
      {settingsScreens}
    </Stack.Navigator>
  );
}

export function VerifiedNavigator() {
  usePrefetchSupportContact();
  return (
    <NotificationsProvider>
      <PriceCheckDataLoader />
      <SplitDataLoader />
      <StudentIdDataLoader />
      <VerifiedStack />
      <PendingLinkOpener />
    </NotificationsProvider>
  );
}
