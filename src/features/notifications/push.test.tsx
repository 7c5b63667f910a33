import { act, screen } from '@testing-library/react-native';
import {
  SCRIPTED_PUSH_TOKEN,
  createScriptedPush,
} from '../../../dev/stand-ins/scriptedPushService';
import {
  advanceTime,
  createInMemoryApi,
  defineRoute,
  pressButton,
  renderApp,
  throwNotAuthenticated,
} from '../../../dev/testing';

async function openLoadReceipt(pushOptions) {
  const { createPushService } = createScriptedPush({
    initialPermission: 'undetermined',
    ...pushOptions,
  });
  const app = await renderApp({ services: { createPushService } });
  await pressButton('Load');
  await pressButton('$50');
  await pressButton('Load $50.00');
  return app;
}

function listRegisteredTokens(api) {
  return api.listRequests('/push-token').map(({ body }) => body.token);
}

test('no token is registered before the user asks for notifications', async () => {
  const { api } = await openLoadReceipt({ promptResult: 'granted' });

  expect(listRegisteredTokens(api)).toEqual([]);
});

test('granting the permission registers the token', async () => {
  const { api } = await openLoadReceipt({ promptResult: 'granted' });

  await pressButton('Turn on notifications');

  expect(listRegisteredTokens(api)).toEqual([SCRIPTED_PUSH_TOKEN]);
});

test('a denial removes the prompt and shows no message', async () => {
  await openLoadReceipt({ promptResult: 'denied' });

  await pressButton('Turn on notifications');

  expect(screen.queryByText(/notifications/i)).toBeNull();
});

test('a tapped push opens its subject', async () => {
  const { createPushService, emitMessage } = createScriptedPush();
  await renderApp({ services: { createPushService } });

  act(() => emitMessage('cardReady', { isOpened: true }));
  await advanceTime(1_000);

  expect(screen.getByText('Freeze card')).toBeOnTheScreen();
});

test('a push that launches the app opens its subject', async () => {
  const { createPushService, emitMessage } = createScriptedPush();
  emitMessage('cardReady', { isOpened: true });

  await renderApp({ services: { createPushService } });

  expect(screen.getByText('Freeze card')).toBeOnTheScreen();
});

test('push stays registered when the app unmounts', async () => {
  const { createPushService, unregisterPush, hasToken } = createScriptedPush();
  await renderApp({ services: { createPushService, unregisterPush } });

  screen.unmount();

  expect(hasToken()).toBe(true);
});

test('push is unregistered when the server ends the login', async () => {
  const unregisterPush = jest.fn();
  const api = createInMemoryApi();
  api.addRoutes(
    defineRoute('get', '/home', throwNotAuthenticated),
    defineRoute('post', '/auth/refresh', throwNotAuthenticated)
  );

  await renderApp({ api, services: { unregisterPush } });

  expect(unregisterPush).toHaveBeenCalledTimes(1);
});
