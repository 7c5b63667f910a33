import { render } from '@testing-library/react-native';
import { App } from '../../../src/App';
import { createNativeServices } from '../../../src/services/native/createNativeServices';
import type { InMemoryApi } from '../../in-memory-api/createInMemoryApi';
import { waitUntilSettled } from '../interactions';
import { mockServer } from './modules/networking';

const FRAME = { x: 0, y: 0, width: 390, height: 844 };
const INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

/** Renders the whole app on the real adapters, with `api` as its server. */
export async function startApp(api: InMemoryApi): Promise<void> {
  const services = createNativeServices();
  mockServer.forwardRequests(api.connection);
  render(
    <App
      services={{
        ...services,
        server: {
          ...services.server,
          openWebSocket: api.connection.openWebSocket,
        },
        initialSafeAreaMetrics: { frame: FRAME, insets: INSETS },
      }}
    />
  );
  await waitUntilSettled();
}
