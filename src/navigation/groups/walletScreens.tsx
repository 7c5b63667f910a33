import { WalletDetailScreen } from '../../features/home';
import { SwapReceiptScreen, SwapScreen } from '../../features/swap';
import { SLIDE_UP_OPTIONS, Stack } from '../Stack';

export const walletScreens = (
  <Stack.Group>
    <Stack.Screen name="WalletDetail" component={WalletDetailScreen} />
    <Stack.Screen
      name="Swap"
      component={SwapScreen}
      options={SLIDE_UP_OPTIONS}
    />
    <Stack.Screen
      name="SwapReceipt"
      component={SwapReceiptScreen}
      options={SLIDE_UP_OPTIONS}
    />
  </Stack.Group>
);
