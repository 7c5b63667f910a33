import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import { useAuthentication } from '../api';
import { ClosureOutcomeGate } from '../features/account-closure';
import { AppLockProvider } from '../features/app-lock';
import { colors } from '../theme';
import { linking } from './linking';
import { SignedInNavigator } from './SignedInNavigator';
import { SignedOutNavigator } from './SignedOutNavigator';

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
    <NavigationContainer
      theme={NAVIGATION_THEME}
      linking={session ? linking : undefined}
    >
      <AppLockProvider>
        {session ? (
          <SignedInNavigator />
        ) : (
          <ClosureOutcomeGate>
            <SignedOutNavigator />
          </ClosureOutcomeGate>
        )}
      </AppLockProvider>
    </NavigationContainer>
  );
}
