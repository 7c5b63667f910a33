import { render, screen } from '@testing-library/react-native';
import { createInMemoryApi } from '../../../dev/testing';
import { signInWithCode } from '../../../dev/testing/authentication';
import { waitUntilSettled } from '../../../dev/testing/interactions';
import { mockServer } from '../../../dev/testing/native';
import { App } from '../../App';
import { createNativeServices } from './createNativeServices';

const FRAME = { x: 0, y: 0, width: 390, height: 844 };
const INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

async function startApp(api) {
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

test("requests go to the build's API_URL, with its version", async () => {
  await startApp(createInMemoryApi());

  await signInWithCode('mia@example.com');

  expect(mockServer.requests[0]).toMatchObject({
    url: expect.stringMatching('^https://curlew.test/api/v1/'),
    headers: { 'app-version': '1.2.3' },
  });
});

test('a user stays signed in across a restart', async () => {
  const api = createInMemoryApi();
  await startApp(api);
  await signInWithCode('mia@example.com');
  screen.unmount();

  await startApp(api);

  expect(await screen.findByText('Hi, Mia')).toBeVisible();
});
