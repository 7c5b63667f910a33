import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import { useAuthentication } from '../api';
import { colors } from '../theme';
import { SignedInNavigator } from './SignedInNavigator';

const NAVIGATION_THEME = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    background: colors.background,
    border: colors.border,
    card: colors.surface,
    primary: colors.accent,
  },
};

export function AppNavigator() {
  const { session } = useAuthentication();
  return (
    <NavigationContainer theme={NAVIGATION_THEME}>
      {session && <SignedInNavigator />}
    </NavigationContainer>
  );
}
