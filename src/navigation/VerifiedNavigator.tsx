import { usePrefetchSupportContact } from '../features/account';
import { NotificationsProvider } from '../features/notifications';
import { PriceCheckDataLoader } from '../features/price-check';
import { SplitDataLoader } from '../features/splits';
import { StudentIdDataLoader } from '../features/student-id';
import { accountClosureScreens } from './groups/accountClosureScreens';
import { cardScreens } from './groups/cardScreens';
import { loadScreens } from './groups/loadScreens';
import { notificationScreens } from './groups/notificationScreens';
import { helpScreens } from './groups/helpScreens';
import { offerScreens } from './groups/offerScreens';
import { personalDetailsScreens } from './groups/personalDetailsScreens';
import { securityScreens } from './groups/securityScreens';
import { sendScreens } from './groups/sendScreens';
import { splitScreens } from './groups/splitScreens';
import { rateScreens } from './groups/rateScreens';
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
      {personalDetailsScreens}
      {securityScreens}
      {accountClosureScreens}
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
