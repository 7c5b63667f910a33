import { act, render, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { App } from '../../src/App';
import { restoreTokens, saveTokens } from '../../src/api/sessionStorage';
import type { AppServices } from '../../src/services';
import { createInMemoryApi } from '../in-memory-api/createInMemoryApi';
import type { InMemoryApi } from '../in-memory-api/createInMemoryApi';
import { getCurrentTokens } from '../in-memory-api/state';
import type { ApiState } from '../in-memory-api/state';
import { createStandInServices } from '../stand-ins/createStandInServices';
import { waitUntilSettled } from './interactions';
import './modalPresentation';
import { dropRequest } from './network';

interface RenderAppOptions {
  api?: InMemoryApi;
  state?: Partial<ApiState>;
  services?: Partial<AppServices>;
  isSignedIn?: boolean;
}

interface RenderedApp {
  api: InMemoryApi;
  services: AppServices;
  openLink(url: string): Promise<void>;
  /** Starts the app again with only what it stored. */
  restartApp(): Promise<void>;
  /** Restarts the app with a network that drops every request. */
  restartOffline(): Promise<void>;
}

/** Renders the whole app against the in-memory API, with `state` overriding its defaults. */
export async function renderApp({
  api = createInMemoryApi(),
  state,
  services: overrides,
  isSignedIn = true,
}: RenderAppOptions = {}): Promise<RenderedApp> {
  Object.assign(api.state, state);
  const linkListeners = new Set<(url: string) => void>();
  const services: AppServices = {
    ...createStandInServices({ id: 'device-1', name: 'Test phone' }),
    server: api.connection,
    linkReceiver: {
      subscribe(listener) {
        linkListeners.add(listener);
        return () => linkListeners.delete(listener);
      },
    },
    ...overrides,
  };
  if (isSignedIn) {
    // The first restore marks the app as installed.
    await restoreTokens(services);
    await saveTokens(services, getCurrentTokens(api.state));
  }

  async function startApp(): Promise<void> {
    AppState.currentState = 'active';
    render(<App services={services} />);
    await waitUntilSettled();
  }

  async function restartApp(): Promise<void> {
    // The query cache is written at most once a second.
    await waitUntilSettled();
    await waitUntilSettled();
    screen.unmount();
    await startApp();
  }

  await startApp();
  return {
    api,
    services,
    async openLink(url) {
      act(() => linkListeners.forEach((listener) => listener(url)));
      await waitUntilSettled();
    },
    restartApp,
    restartOffline() {
      api.setNetwork(dropRequest);
      return restartApp();
    },
  };
}
