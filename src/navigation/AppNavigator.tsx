import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import type { Theme } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useAuthentication, useIsOffline } from '../api';
import { SheetQueueProvider, ToastProvider } from '../components';
import { AppLockProvider } from '../features/device-auth';
import { ClosureOutcomeGate } from '../features/settings';
import { useAnnouncement } from '../hooks';
import { useTheme } from '../theme';
import { SignedInNavigator } from './SignedInNavigator';
import { SignedOutNavigator } from './SignedOutNavigator';

function useNavigationTheme(): Theme {
  const { colors, colorScheme } = useTheme();
  const baseTheme = colorScheme === 'dark' ? DarkTheme : DefaultTheme;
  return {
    ...baseTheme,
    colors: {
      ...baseTheme.colors,
      background: colors.background,
      border: colors.border,
      card: colors.surface,
      primary: colors.accent,
    },
  };
}

export function AppNavigator() {
  const { t } = useTranslation();
  const { session } = useAuthentication();
  const navigationTheme = useNavigationTheme();
  const isOffline = useIsOffline();
  useAnnouncement(isOffline ? t('connection.offline') : undefined);

  return (
    <NavigationContainer theme={navigationTheme}>
      <AppLockProvider>
        <SheetQueueProvider>
          <ToastProvider>
            {session ? (
              <SignedInNavigator />
            ) : (
              <ClosureOutcomeGate>
                <SignedOutNavigator />
              </ClosureOutcomeGate>
            )}
          </ToastProvider>
        </SheetQueueProvider>
      </AppLockProvider>
    </NavigationContainer>
  );
}
