import { act, screen } from '@testing-library/react-native';
import {
  advanceTime,
  defineRoute,
  delayResponse,
  publishAccountChange,
  renderApp,
  sendLiveEvent,
  throwNotAuthenticated,
} from '../../../dev/testing';
import { changeAppState } from '../../../dev/testing/appState';

const ABNORMAL_CLOSE_CODE = 1006;
const NOT_AUTHENTICATED_CLOSE_CODE = 4401;
const HEARTBEAT_MESSAGE = { data: '{"type": "heartbeat"}' };

function queryTotal(amountText) {
  return screen.queryByText(`${amountText} AUD`);
}

test('the access token is sent in the first message and not in the URL', async () => {
  const { api } = await renderApp();
  const socket = api.sockets[0]!;

  socket.onopen!();

  expect(socket.url).toBe('wss://curlew.test/api/v1/live');
  expect(socket.sentMessages).toEqual([
    { type: 'authenticate', accessToken: 'access-0' },
  ]);
});

test('a ledger change refetches the balance', async () => {
  const { api } = await renderApp();
  api.state.balances.AUD = '250';

  await publishAccountChange(api, 'ledger');

  expect(queryTotal('$250.00')).toBeVisible();
});

test('a new connection refetches what changed while there was none', async () => {
  const { api } = await renderApp();
  api.state.balances.AUD = '250';
  api.state.resourceVersions = { ledger: 'changed' };

  await sendLiveEvent(api, { type: 'ready' });

  expect(queryTotal('$250.00')).toBeVisible();
});

test('a burst of events causes one refetch', async () => {
  const { api } = await renderApp();
  const initialCount = api.listRequests('/home').length;

  for (let index = 0; index < 20; index += 1) {
    const event = {
      type: 'account_changed',
      resources: ['ledger'],
      version: index,
    };
    api.sockets[0]!.onmessage!({ data: JSON.stringify(event) });
  }
  await advanceTime(1_000);

  expect(api.listRequests('/home')).toHaveLength(initialCount + 1);
});

test('a fetch that was in flight during an event is repeated', async () => {
  const { api, restartApp } = await renderApp();
  api.setNetwork(delayResponse(2_000), '/home');
  await restartApp();
  api.state.balances.AUD = '250';

  await publishAccountChange(api, 'ledger');
  await advanceTime(7_000);

  expect(queryTotal('$250.00')).toBeVisible();
});

test('a dropped connection is reopened within a second', async () => {
  const { api } = await renderApp();

  api.sockets[0]!.close(ABNORMAL_CLOSE_CODE);
  await advanceTime(1_000);

  expect(api.sockets).toHaveLength(2);
});

test('the retry delay grows while connections keep failing', async () => {
  const { api } = await renderApp();
  for (let index = 0; index < 3; index += 1) {
    api.sockets[index]!.close(ABNORMAL_CLOSE_CODE);
    await advanceTime(4_000);
  }

  api.sockets[3]!.close(ABNORMAL_CLOSE_CODE);
  await advanceTime(3_000);

  expect(api.sockets).toHaveLength(4);
});

test('returning to the foreground replaces the socket', async () => {
  const { api } = await renderApp();
  await changeAppState('background');

  await changeAppState('active');

  expect(api.sockets.map(({ isClosed }) => isClosed)).toEqual([true, false]);
});

test('regaining the network replaces the socket with no delay', async () => {
  let setHasNetwork;
  const networkMonitor = {
    subscribe(listener) {
      setHasNetwork = listener;
      return () => {};
    },
  };
  const { api } = await renderApp({ services: { networkMonitor } });
  await act(async () => setHasNetwork(false));

  await act(async () => setHasNetwork(true));

  expect(api.sockets.map(({ isClosed }) => isClosed)).toEqual([true, false]);
});

test('an expired token is refreshed before the next connection', async () => {
  const { api } = await renderApp();
  api.state.tokenGeneration = 1;

  api.sockets[0]!.close(NOT_AUTHENTICATED_CLOSE_CODE);
  await advanceTime(1_500);
  api.sockets[1]!.onopen!();

  expect(api.sockets[1]!.sentMessages).toMatchObject([
    { accessToken: 'access-1' },
  ]);
});

test('a revoked login is signed out', async () => {
  const { api, services } = await renderApp();
  api.addRoutes(defineRoute('post', '/auth/refresh', throwNotAuthenticated));

  api.sockets[0]!.close(NOT_AUTHENTICATED_CLOSE_CODE);
  await advanceTime(100);

  expect(await services.tokenStore.getItem('tokens')).toBeNull();
});

test('a socket that is idle for a minute is replaced', async () => {
  const { api } = await renderApp();

  await advanceTime(61_000);

  expect(api.sockets.map(({ isClosed }) => isClosed)).toEqual([true, false]);
});

test('a heartbeat keeps the socket open', async () => {
  const { api } = await renderApp();
  await advanceTime(50_000);

  api.sockets[0]!.onmessage!(HEARTBEAT_MESSAGE);
  await advanceTime(50_000);

  expect(api.sockets).toHaveLength(1);
});

test('a heartbeat causes no refetch', async () => {
  const { api } = await renderApp();
  const initialCount = api.listRequests('/home').length;

  api.sockets[0]!.onmessage!(HEARTBEAT_MESSAGE);
  await advanceTime(1_000);

  expect(api.listRequests('/home')).toHaveLength(initialCount);
});
