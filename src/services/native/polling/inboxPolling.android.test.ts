import { AppState } from 'react-native';
import { SCRIPTED_NOTIFICATIONS } from '../../../../dev/stand-ins/scriptedPushService';
import { changeAppState } from '../../../../dev/testing/appState';
import {
  buildNativeError,
  emitNativeEvent,
  hangForever,
  mockServer,
  settlePromise,
} from '../../../../dev/testing/native';
import {
  NEXT_CURSOR,
  POLL_TOKEN,
  TASK_ID,
  listDisplayedIds,
  respondToPolls,
  startProcess,
} from '../../../../dev/testing/native/androidPolling';
import { backgroundFetchModule } from '../../../../dev/testing/native/modules/backgroundFetch';
import { keychainModule } from '../../../../dev/testing/native/modules/keychain';
import {
  DENIED_SETTINGS,
  notificationModule,
} from '../../../../dev/testing/native/modules/localNotifications';
import { clearSessionStorage } from '../../../api/sessionStorage';
import { REQUEST_TIMEOUT_MS } from '../../../api/transport';

const { cardReady, sharePaid } = SCRIPTED_NOTIFICATIONS;
const SECRET_VISIBILITY = -1;

let app;

function listSentCursors() {
  return mockServer.requests
    .filter(({ url }) => url.includes('/notifications/poll'))
    .map(({ url }) => decodeURIComponent(url.split('cursor=')[1]));
}

function respondWithError(status) {
  mockServer.respondWithJson({ code: 'error', message: 'Error' }, status);
}

/** Runs `action` after the server has received the poll, and before it responds. */
function runDuringRequest(action) {
  mockServer.setHandler(async () => {
    await action();
    return {
      status: 200,
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({ notifications: [cardReady], cursor: NEXT_CURSOR }),
    };
  });
}

beforeEach(async () => {
  AppState.currentState = 'background';
  app = startProcess();
  await app.registerPhone();
  notificationModule.cancelDisplayedNotifications.mockClear();
  respondToPolls(cardReady);
});

test('a poll is one request, with the poll token and the version', async () => {
  await app.runHeadlessTask();

  expect(mockServer.requests).toMatchObject([
    {
      method: 'GET',
      headers: { 'authorization': 'Bearer poll-1', 'app-version': '1.2.3' },
    },
  ]);
});

test('a poll reads no other keychain item', async () => {
  await app.runHeadlessTask();

  const services = keychainModule.getGenericPasswordForOptions.mock.calls.map(
    ([{ service }]) => service
  );
  expect(new Set(services)).toEqual(new Set(['curlew.pollState']));
});

test('notifications are displayed oldest first', async () => {
  respondToPolls(sharePaid, cardReady);

  await app.runHeadlessTask();

  expect(listDisplayedIds()).toEqual([cardReady.id, sharePaid.id]);
});

test('a notification is hidden on the lock screen', async () => {
  await app.runHeadlessTask();

  expect(notificationModule.displayNotification.mock.lastCall[0]).toMatchObject(
    {
      android: { visibility: SECRET_VISIBILITY },
    }
  );
});

test("a notification's channel is named after its category", async () => {
  await app.runHeadlessTask();

  expect(notificationModule.createChannel.mock.lastCall[0]).toMatchObject({
    id: 'account',
    name: 'Your account',
  });
});

test("another user's text is not parsed as HTML", async () => {
  respondToPolls({ ...sharePaid, body: '<b>Fish</b> & chips' });

  await app.runHeadlessTask();

  expect(notificationModule.displayNotification.mock.lastCall[0].body).toBe(
    '&lt;b>Fish&lt;/b> &amp; chips'
  );
});

test('a notification that two polls return is displayed once', async () => {
  await app.runHeadlessTask();

  await startProcess().runHeadlessTask();

  expect(listDisplayedIds()).toEqual([cardReady.id]);
});

test('a notification that the app has shown is not displayed', async () => {
  await app.pushService.markSeen([cardReady.id]);

  await app.runHeadlessTask();

  expect(listDisplayedIds()).toEqual([]);
});

test('the next poll sends the returned cursor', async () => {
  await app.runHeadlessTask();

  await app.runHeadlessTask();

  expect(listSentCursors()).toEqual([POLL_TOKEN.cursor, NEXT_CURSOR]);
});

test('a poll in the background completes while timers are paused', async () => {
  const finished = new Promise((resolve) =>
    backgroundFetchModule.finish.mockImplementation(resolve)
  );

  emitNativeEvent('fetch', { taskId: TASK_ID, timeout: false });
  await finished;

  expect(listDisplayedIds()).toEqual([cardReady.id]);
});

test('a process that did not register sets its callbacks on entering the background', async () => {
  backgroundFetchModule.configure.mockClear();

  await changeAppState('background');

  expect(backgroundFetchModule.configure).toHaveBeenCalled();
});

test('no request is sent in the foreground', async () => {
  AppState.currentState = 'active';

  await app.runHeadlessTask();

  expect(mockServer.requests).toEqual([]);
});

test('no request is sent after the permission is revoked', async () => {
  notificationModule.getNotificationSettings.mockResolvedValue(DENIED_SETTINGS);

  await app.runHeadlessTask();

  expect(mockServer.requests).toEqual([]);
});

describe.each([
  ['a failed connection', () => mockServer.setHandler(() => Promise.reject())],
  ['a hung connection', () => mockServer.setHandler(hangForever)],
  ['a server error', () => respondWithError(500)],
  ['a required update', () => respondWithError(426)],
  [
    "a Wi-Fi portal's 401",
    () =>
      mockServer.setHandler(async () => ({
        status: 401,
        headers: { 'Content-Type': 'text/html' },
      })),
  ],
])('%s', (_, stubServerFailure) => {
  beforeEach(async () => {
    stubServerFailure();
    await settlePromise(app.runHeadlessTask(), REQUEST_TIMEOUT_MS);
  });

  test('finishes the task', () => {
    expect(backgroundFetchModule.finish.mock.calls).toEqual([[TASK_ID]]);
  });

  test('leaves the next poll the same cursor', async () => {
    respondToPolls();

    await app.runHeadlessTask();

    expect(listSentCursors()).toEqual([POLL_TOKEN.cursor, POLL_TOKEN.cursor]);
  });
});

test('a notification that failed to display is displayed by the next poll', async () => {
  notificationModule.displayNotification.mockRejectedValueOnce(
    buildNativeError('unknown')
  );
  await app.runHeadlessTask();

  await app.runHeadlessTask();

  expect(listSentCursors()).toEqual([POLL_TOKEN.cursor, POLL_TOKEN.cursor]);
  expect(listDisplayedIds()).toEqual([cardReady.id, cardReady.id]);
});

test('a keychain failure is reported', async () => {
  keychainModule.getGenericPasswordForOptions.mockRejectedValueOnce(
    buildNativeError('E_CRYPTO_FAILED')
  );

  await settlePromise(app.runHeadlessTask());

  expect(JSON.parse(mockServer.requests[0].data.string)).toMatchObject({
    operation: 'pollInbox',
    errorCode: 'E_CRYPTO_FAILED',
  });
});

test.each([
  ['headless', () => app.runHeadlessTask(true)],
  [
    'background',
    () => emitNativeEvent('fetch', { taskId: TASK_ID, timeout: true }),
  ],
])("Android's timeout finishes a hung %s task", async (_, signalTimeout) => {
  notificationModule.displayNotification.mockImplementation(hangForever);
  app.runHeadlessTask();
  await jest.advanceTimersByTimeAsync(0);

  await signalTimeout();

  expect(backgroundFetchModule.finish.mock.calls).toEqual([[TASK_ID]]);
});

describe.each([
  ['a sign-out', () => app.services.unregisterPush()],
  [
    "the server's rejection of the token",
    () => {
      respondWithError(401);
      return app.runHeadlessTask();
    },
  ],
  [
    "another user's sign-in",
    async () => {
      await clearSessionStorage(app.services);
      await app.runHeadlessTask();
    },
  ],
])('%s', (_, endLogin) => {
  beforeEach(() => endLogin());

  test('deletes the token', async () => {
    expect(await app.services.tokenStore.getAllKeys()).toEqual([]);
  });

  test('stops the job', () => {
    expect(backgroundFetchModule.stop).toHaveBeenCalled();
  });

  test('removes the displayed notifications', () => {
    expect(notificationModule.cancelDisplayedNotifications).toHaveBeenCalled();
  });
});

test('a response that arrives after a sign-out is discarded', async () => {
  runDuringRequest(() => app.services.unregisterPush());

  await app.runHeadlessTask();

  expect(listDisplayedIds()).toEqual([]);
});

test('a response that arrives after another user registers is discarded', async () => {
  runDuringRequest(async () => {
    await app.services.unregisterPush();
    await startProcess({ ...POLL_TOKEN, token: 'poll-2' }).registerPhone();
  });

  await app.runHeadlessTask();

  expect(listDisplayedIds()).toEqual([]);
});
