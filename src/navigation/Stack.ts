import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { StackRoutes } from './routes';

export const Stack = createNativeStackNavigator<StackRoutes>();

/** Each Screen draws its own header. */
export const DEFAULT_SCREEN_OPTIONS: NativeStackNavigationOptions = {
  headerShown: false,
};

/** Money flows slide up. They are not native modals, which iOS would draw over sheets and toasts. */
export const SLIDE_UP_OPTIONS: NativeStackNavigationOptions = {
  animation: 'slide_from_bottom',
  animationDuration: 280,
};
