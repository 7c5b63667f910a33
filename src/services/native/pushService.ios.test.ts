import {
  buildNativeError,
  emitNativeEvent,
  settlePromise,
} from '../../../dev/testing/native';
import { pushModule } from '../../../dev/testing/native/modules/pushNotifications';
import { createPushAdapter } from './pushService';

const APP_DATA = { notification: { id: 'notification-1' }, isOwnChange: false };
const PAYLOAD = { aps: { alert: 'Card ready' }, remote: true, ...APP_DATA };

const requests = { registerPushToken: jest.fn(), issuePollToken: jest.fn() };
const { createPushService, unregisterPush } = createPushAdapter({});
const pushService = createPushService(requests);

async function receiveMessages(emitEvents = () => {}) {
  const handler = jest.fn();
  const unsubscribe = pushService.onMessage(handler);
  emitEvents();
  await jest.advanceTimersByTimeAsync(0);
  unsubscribe();
  return handler.mock.calls.flat();
}

// First in this file, because the adapter reads the launch message once per process.
test('only the first handler receives the message that launched the app', async () => {
  pushModule.getInitialNotification.mockResolvedValue(PAYLOAD);

  const messages = [await receiveMessages(), await receiveMessages()];

  expect(messages).toEqual([[{ ...APP_DATA, isOpened: true }], []]);
});

test('a message in the foreground is not opened', async () => {
  const messages = await receiveMessages(() =>
    emitNativeEvent('remoteNotificationReceived', PAYLOAD)
  );

  expect(messages).toEqual([{ ...APP_DATA, isOpened: false }]);
});

test('a tapped message is opened', async () => {
  const messages = await receiveMessages(() =>
    emitNativeEvent('localNotificationReceived', { userInfo: APP_DATA })
  );

  expect(messages).toEqual([{ ...APP_DATA, isOpened: true }]);
});

test('a tapped message without data is ignored', async () => {
  const messages = await receiveMessages(() =>
    emitNativeEvent('localNotificationReceived', { userInfo: null })
  );

  expect(messages).toEqual([]);
});

test.each([
  [0, 'undetermined'],
  [1, 'denied'],
  [2, 'granted'],
  [3, 'granted'],
])('authorization status %i is %s', async (authorizationStatus, expected) => {
  pushModule.checkPermissions.mockImplementation((callback) =>
    callback({ authorizationStatus })
  );

  expect(await pushService.getPermission()).toBe(expected);
});

test('the token is the one that APNs registers', async () => {
  const token = pushService.getToken();

  emitNativeEvent('remoteNotificationsRegistered', { deviceToken: 'ab12' });

  expect(await token).toBe('ab12');
});

test('a failed registration rejects', async () => {
  const token = pushService.getToken();

  emitNativeEvent('remoteNotificationRegistrationError', { code: 3000 });

  await expect(token).rejects.toEqual({ code: 3000 });
});

test('a failed permission request rejects the token', async () => {
  const error = buildNativeError('-1');
  pushModule.requestPermissions.mockRejectedValue(error);

  await expect(pushService.getToken()).rejects.toBe(error);
});

test('a registration that hangs does not block the next', async () => {
  pushService.getToken();
  const token = pushService.getToken();

  emitNativeEvent('remoteNotificationsRegistered', { deviceToken: 'ab12' });

  expect(await settlePromise(token)).toBe('ab12');
});

test('unregistering tells iOS to stop delivery', () => {
  unregisterPush();

  expect(pushModule.abandonPermissions).toHaveBeenCalledTimes(1);
});

test('unregistering removes the delivered notifications', () => {
  unregisterPush();

  expect(pushModule.removeAllDeliveredNotifications).toHaveBeenCalledTimes(1);
});

test('registering sends the device token, and requests no poll token', async () => {
  await pushService.register('c0ffee');

  expect(requests.registerPushToken).toHaveBeenCalledWith('c0ffee');
  expect(requests.issuePollToken).not.toHaveBeenCalled();
});
