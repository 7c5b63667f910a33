import { useLiveUpdates } from '../features/live-updates';
import { cardScreens } from './groups/cardScreens';
import { transactionScreens } from './groups/transactionScreens';
import { walletScreens } from './groups/walletScreens';
import { DEFAULT_SCREEN_OPTIONS, Stack } from './Stack';
import { TabNavigator } from './TabNavigator';

export function VerifiedNavigator() {
  useLiveUpdates();
  return (
    <Stack.Navigator screenOptions={DEFAULT_SCREEN_OPTIONS}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      {walletScreens}
      {cardScreens}
      {transactionScreens}
    </Stack.Navigator>
  );
}
