import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { StackRoutes } from './routes';
import { targetSourceRoute } from './targetSourceRoute';

export const Stack = createNativeStackNavigator<StackRoutes>();

export const NAVIGATOR_PROPS = {
  // Each Screen draws its own header.
  screenOptions: { headerShown: false },
  UNSTABLE_router: targetSourceRoute,
};

/** Money flows slide up. They are not native modals, which iOS would draw over sheets and toasts. */
export const SLIDE_UP_OPTIONS: NativeStackNavigationOptions = {
  animation: 'slide_from_bottom',
  animationDuration: 280,
};
