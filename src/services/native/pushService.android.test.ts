import { AppState, Platform } from 'react-native';
import { SCRIPTED_NOTIFICATIONS } from '../../../dev/stand-ins/scriptedPushService';
import { emitNativeEvent } from '../../../dev/testing/native';
import {
  respondToPolls,
  startProcess,
} from '../../../dev/testing/native/androidPolling';
import { backgroundFetchModule } from '../../../dev/testing/native/modules/backgroundFetch';
import { startHeadlessTask } from '../../../dev/testing/native/modules/headlessTasks';
import {
  DENIED_SETTINGS,
  notificationModule,
} from '../../../dev/testing/native/modules/localNotifications';

const EVENT_NAME = 'app.notifee.notification-event';
const DISMISS_TYPE = 0;
const PRESS_TYPE = 1;
const { cardReady } = SCRIPTED_NOTIFICATIONS;
const OPENED_MESSAGE = { notification: cardReady, isOpened: true };

let app;

beforeEach(() => {
  app = startProcess();
});

describe('without the permission', () => {
  beforeEach(() => {
    notificationModule.getNotificationSettings.mockResolvedValue(
      DENIED_SETTINGS
    );
    notificationModule.requestPermission.mockResolvedValue(DENIED_SETTINGS);
  });

  test('it is undetermined before the prompt', async () => {
    expect(await app.pushService.getPermission()).toBe('undetermined');
  });

  test('it is denied after the prompt', async () => {
    await app.pushService.requestPermission();

    expect(await app.pushService.getPermission()).toBe('denied');
  });

  test('it is denied on Android 12, which has no prompt', async () => {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValueOnce(32);

    expect(await app.pushService.getPermission()).toBe('denied');
  });
});

test('registering schedules a job that outlasts the app and a reboot', async () => {
  await app.registerPhone();

  expect(backgroundFetchModule.configure.mock.lastCall[0]).toMatchObject({
    minimumFetchInterval: 15,
    enableHeadless: true,
    startOnBoot: true,
    stopOnTerminate: false,
  });
});

test('a restart registers with no request', async () => {
  await app.registerPhone();
  const restartedApp = startProcess();

  await restartedApp.registerPhone();

  expect(restartedApp.requests.issuePollToken).not.toHaveBeenCalled();
  expect(restartedApp.requests.registerPushToken).not.toHaveBeenCalled();
});

test('a failed token request schedules no job', async () => {
  app.requests.issuePollToken.mockRejectedValue(new Error('Offline'));

  await expect(app.registerPhone()).rejects.toThrow('Offline');

  expect(backgroundFetchModule.configure).not.toHaveBeenCalled();
});

describe('with a displayed notification', () => {
  function buildEvent(type = PRESS_TYPE, id = cardReady.id) {
    return { type, detail: { notification: { id } } };
  }

  function setLaunchTap() {
    notificationModule.getInitialNotification.mockResolvedValue(
      buildEvent().detail
    );
  }

  async function receiveMessages(emitEvents = () => {}) {
    const handler = jest.fn();
    const unsubscribe = app.pushService.onMessage(handler);
    emitEvents();
    await jest.advanceTimersByTimeAsync(0);
    unsubscribe();
    return handler.mock.calls.flat();
  }

  beforeEach(async () => {
    AppState.currentState = 'background';
    await app.registerPhone();
    respondToPolls(cardReady);
    await app.runHeadlessTask();
  });

  test('a tap in the foreground opens it', async () => {
    const messages = await receiveMessages(() =>
      emitNativeEvent(EVENT_NAME, buildEvent())
    );

    expect(messages).toEqual([OPENED_MESSAGE]);
  });

  test('a tap in the background opens it', async () => {
    const messages = await receiveMessages(() =>
      startHeadlessTask(EVENT_NAME, buildEvent())
    );

    expect(messages).toEqual([OPENED_MESSAGE]);
  });

  test('a tap that launches the app opens it once a handler exists', async () => {
    setLaunchTap();
    await startHeadlessTask(EVENT_NAME, buildEvent());

    expect(await receiveMessages()).toEqual([OPENED_MESSAGE]);
  });

  test('a tap that is reported twice opens it once', async () => {
    setLaunchTap();

    const messages = await receiveMessages(() =>
      emitNativeEvent(EVENT_NAME, buildEvent())
    );

    expect(messages).toEqual([OPENED_MESSAGE]);
  });

  test('a relaunch from Recents does not open it again', async () => {
    setLaunchTap();
    await receiveMessages();

    expect(await receiveMessages()).toEqual([]);
  });

  test('the next user cannot open it', async () => {
    setLaunchTap();
    await app.services.unregisterPush();
    await app.registerPhone();

    expect(await receiveMessages()).toEqual([]);
  });

  test.each([
    ['a dismissal', buildEvent(DISMISS_TYPE)],
    ['a tap with an unknown id', buildEvent(PRESS_TYPE, 'forged')],
  ])('%s opens nothing', async (_, event) => {
    expect(
      await receiveMessages(() => emitNativeEvent(EVENT_NAME, event))
    ).toEqual([]);
  });
});
