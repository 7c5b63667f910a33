import { I18nextProvider } from 'react-i18next';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ConnectivityProvider, SessionProvider } from './api';
import { ErrorBoundary, ThemedStatusBar } from './components';
import { i18n } from './i18n';
import { AppNavigator } from './navigation/AppNavigator';
import { PendingLinkProvider } from './navigation/PendingLinkProvider';
import { UpdateGate } from './navigation/UpdateGate';
import { ServicesContext } from './services';
import type { AppServices } from './services';
import { AppearanceProvider, useTheme } from './theme';

interface AppProps {
  services: AppServices;
}

function AppContent({ services }: AppProps) {
  const { tw } = useTheme();
  return (
    <SafeAreaProvider
      initialMetrics={services.initialSafeAreaMetrics}
      style={tw`bg-background`}
    >
      <ThemedStatusBar />
      <ConnectivityProvider>
        <PendingLinkProvider>
          <ErrorBoundary errorReporter={services.errorReporter}>
            <UpdateGate>
              <SessionProvider>
                <AppNavigator />
              </SessionProvider>
            </UpdateGate>
          </ErrorBoundary>
        </PendingLinkProvider>
      </ConnectivityProvider>
    </SafeAreaProvider>
  );
}

export function App({ services }: AppProps) {
  return (
    <ServicesContext value={services}>
      <I18nextProvider i18n={i18n}>
        <AppearanceProvider>
          <AppContent services={services} />
        </AppearanceProvider>
      </I18nextProvider>
    </ServicesContext>
  );
}
