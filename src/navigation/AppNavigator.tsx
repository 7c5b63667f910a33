import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useAuthentication, useIsOffline } from '../api';
import { SheetQueueProvider, ToastProvider } from '../components';
import { AppLockProvider } from '../features/device-auth';
import { ClosureOutcomeGate } from '../features/settings';
import { useAnnouncement } from '../hooks';
import { colors } from '../theme';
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
  const { t } = useTranslation();
  const { session } = useAuthentication();
  const isOffline = useIsOffline();
  useAnnouncement(isOffline ? t('connection.offline') : undefined);

  return (
    <NavigationContainer theme={NAVIGATION_THEME}>
      <AppLockProvider>
        <ToastProvider>
          <SheetQueueProvider>
            {session ? (
              <SignedInNavigator />
            ) : (
              <ClosureOutcomeGate>
                <SignedOutNavigator />
              </ClosureOutcomeGate>
            )}
          </SheetQueueProvider>
        </ToastProvider>
      </AppLockProvider>
    </NavigationContainer>
  );
}
