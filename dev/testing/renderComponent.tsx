import { NavigationContainer } from '@react-navigation/native';
import { render } from '@testing-library/react-native';
import type { PropsWithChildren, ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ConnectivityProvider } from '../../src/api';
import { SheetQueueProvider, ToastProvider } from '../../src/components';
import { i18n } from '../../src/i18n';
import { ServicesContext } from '../../src/services';
import type { AppServices } from '../../src/services';
import { createInMemoryApi } from '../in-memory-api/createInMemoryApi';
import { createStandInServices } from '../stand-ins/createStandInServices';
import { waitUntilSettled } from './interactions';
import './modalPresentation';

/** Renders `element` inside the providers that shared components need, with no session. */
export async function renderComponent(
  element: ReactElement,
  overrides?: Partial<AppServices>
): Promise<void> {
  const services: AppServices = {
    ...createStandInServices({ id: 'device-1', name: 'Test phone' }),
    server: createInMemoryApi().connection,
    ...overrides,
  };

  function Providers({ children }: PropsWithChildren) {
    return (
      <ServicesContext value={services}>
        <I18nextProvider i18n={i18n}>
          <SafeAreaProvider initialMetrics={services.initialSafeAreaMetrics}>
            <ConnectivityProvider>
              <NavigationContainer>
                <SheetQueueProvider>
                  <ToastProvider>{children}</ToastProvider>
                </SheetQueueProvider>
              </NavigationContainer>
            </ConnectivityProvider>
          </SafeAreaProvider>
        </I18nextProvider>
      </ServicesContext>
    );
  }

  render(element, { wrapper: Providers });
  await waitUntilSettled();
}
