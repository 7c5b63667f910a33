import { I18nextProvider } from 'react-i18next';
import { StatusBar } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ConnectivityProvider, SessionProvider } from './api';
import { ErrorBoundary } from './components';
import { i18n } from './i18n';
import { AppNavigator } from './navigation/AppNavigator';
import { PendingLinkProvider } from './navigation/PendingLinkProvider';
import { UpdateGate } from './navigation/UpdateGate';
import { ServicesContext } from './services';
import type { AppServices } from './services';
import { tw } from './theme';

interface AppProps {
  services: AppServices;
}

export function App({ services }: AppProps) {
  return (
    <ServicesContext value={services}>
      <I18nextProvider i18n={i18n}>
        <SafeAreaProvider
          initialMetrics={services.initialSafeAreaMetrics}
          style={tw`bg-background`}
        >
          <StatusBar barStyle="light-content" />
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
      </I18nextProvider>
    </ServicesContext>
  );
}
