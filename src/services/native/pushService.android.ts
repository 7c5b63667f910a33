// Android has no push channel without Firebase, so this adapter polls the inbox in the background.
// It replaces pushService.ts in Android's bundle. Its libraries are not linked on iOS.
import { AppState } from 'react-native';
import BackgroundFetch from 'react-native-background-fetch';
import notifee, { EventType } from 'react-native-notify-kit';
import type { Event } from 'react-native-notify-kit';
import type {
  PushAdapter,
  PushMessage,
  PushRequests,
  Unsubscribe,
} from '../types';
import {
  runPollTask,
  schedulePolling,
  stopPolling,
} from './polling/inboxPolling';
import type { PollServices } from './polling/inboxPolling';
import { getPermission, requestPermission } from './polling/localNotifications';
import {
  createPollState,
  readPollState,
  updatePollState,
} from './polling/pollState';

let handleMessage: ((message: PushMessage) => void) | undefined;

/**
 * The library can report a tap twice, and again at a relaunch from Recents, and any app can forge
 * one. So a tap supplies only `id`, and opens the stored notification once.
 */
async function openNotification(id: string | undefined): Promise<void> {
  // With no handler, the library keeps the tap for `getInitialNotification`.
  if (id === undefined || handleMessage === undefined) {
    return;
  }
  const previousState = await updatePollState(({ displayed }) => ({
    displayed: displayed.filter((item) => item.id !== id),
  }));
  const notification = previousState?.displayed.find((item) => item.id === id);
  if (notification) {
    handleMessage?.({ notification, isOpened: true });
  }
}

async function handleEvent({ type, detail }: Event): Promise<void> {
  if (type === EventType.PRESS) {
    await openNotification(detail.notification?.id);
  }
}

/** Supports one handler at a time. */
function onMessage(handler: (message: PushMessage) => void): Unsubscribe {
  handleMessage = handler;
  const unsubscribe = notifee.onForegroundEvent(handleEvent);
  notifee
    .getInitialNotification()
    .then((tap) => openNotification(tap?.notification.id));
  return () => {
    handleMessage = undefined;
    unsubscribe();
  };
}

/** Requests a token once per login. */
async function getPollToken(requests: PushRequests): Promise<string> {
  const state = await readPollState();
  if (state) {
    return state.token;
  }
  const pollToken = await requests.issuePollToken();
  await Promise.all([
    createPollState(pollToken),
    // A login whose keychain item could not be read at launch ended with no `unregisterPush`.
    notifee.cancelDisplayedNotifications(),
  ]);
  return pollToken.token;
}

async function markSeen(notificationIds: string[]): Promise<void> {
  await updatePollState(({ seenIds }) => ({
    seenIds: [...notificationIds, ...seenIds],
  }));
}

function registerBackgroundTasks(services: PollServices): void {
  BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) =>
    timeout ? BackgroundFetch.finish(taskId) : runPollTask(services, taskId)
  );
  notifee.onBackgroundEvent(handleEvent);
  // Each process must set the job's callbacks, and one that starts offline skips `register`.
  AppState.addEventListener('change', async (appState) => {
    if (appState === 'background' && (await readPollState())) {
      await schedulePolling(services);
    }
  });
}

/** Registers the headless tasks, so it must be called while the bundle loads. */
export function createPushAdapter(services: PollServices): PushAdapter {
  registerBackgroundTasks(services);
  return {
    createPushService: (requests) => ({
      getPermission,
      requestPermission,
      getToken: () => getPollToken(requests),
      register: () => schedulePolling(services),
      onMessage,
      markSeen,
    }),
    unregisterPush: stopPolling,
  };
}
