import { AppState } from 'react-native';
import BackgroundFetch from 'react-native-background-fetch';
import notifee from 'react-native-notify-kit';
import { createApiClient, unwrapResponse } from '../../../api/client';
import { isLoginEnded } from '../../../api/errors';
import { createTransport } from '../../../api/transport';
import type { Schemas } from '../../../api/types';
import { logError } from '../../logger';
import type { AppServices, ServerConnection } from '../../types';
import { fetchWithoutTimers } from './fetchWithoutTimers';
import { displayNotification, getPermission } from './localNotifications';
import { deletePollState, readPollState, updatePollState } from './pollState';
import type { PollState } from './pollState';

// The shortest period that Android's job scheduler accepts.
const POLL_INTERVAL_MINUTES = 15;

export type PollServices = Pick<AppServices, 'errorReporter' | 'server'>;

export async function stopPolling(): Promise<void> {
  await Promise.all([
    deletePollState(),
    BackgroundFetch.stop(),
    notifee.cancelDisplayedNotifications(),
  ]);
}

/** Resolves to null if the login of `token` has ended. */
async function fetchPoll(
  server: ServerConnection,
  { token, cursor }: PollState
): Promise<Schemas['NotificationPoll'] | null> {
  const transport = createTransport({ ...server, fetch: fetchWithoutTimers });
  try {
    return await unwrapResponse(
      createApiClient(server.apiUrl, transport).GET('/notifications/poll', {
        params: { query: { cursor } },
        headers: { Authorization: `Bearer ${token}` },
      })
    );
  } catch (error) {
    if (isLoginEnded(error)) {
      return null;
    }
    throw error;
  }
}

async function displayOnce(
  notification: Schemas['Notification']
): Promise<void> {
  const state = await readPollState();
  if (state && !state.seenIds.includes(notification.id)) {
    await displayNotification(notification);
    await updatePollState(({ seenIds, displayed }) => ({
      seenIds: [notification.id, ...seenIds],
      displayed: [notification, ...displayed],
    }));
  }
}

async function pollInbox(server: ServerConnection): Promise<void> {
  const state = await readPollState();
  if (state === null) {
    return stopPolling();
  }
  if (
    AppState.currentState === 'active' ||
    (await getPermission()) !== 'granted'
  ) {
    return;
  }

  const poll = await fetchPoll(server, state);
  // The user can sign out, and another sign in, during the request.
  if ((await readPollState())?.token !== state.token) {
    return;
  }
  if (poll === null) {
    return stopPolling();
  }
  for (const notification of [...poll.notifications].reverse()) {
    await displayOnce(notification);
  }
  // Stored last, so that the next poll repeats whatever this one failed to display.
  await updatePollState(() => ({ cursor: poll.cursor }));
}

/** Runs one scheduled job. Android throttles an app that leaves `taskId` unfinished. */
export async function runPollTask(
  { errorReporter, server }: PollServices,
  taskId: string
): Promise<void> {
  try {
    await pollInbox(server);
  } catch (error) {
    logError(errorReporter, 'pollInbox', error);
  }
  BackgroundFetch.finish(taskId);
}

/** The callbacks run while an activity exists. Otherwise the library runs the headless task. */
export async function schedulePolling(services: PollServices): Promise<void> {
  await BackgroundFetch.configure(
    {
      minimumFetchInterval: POLL_INTERVAL_MINUTES,
      requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
      enableHeadless: true,
      startOnBoot: true,
      stopOnTerminate: false,
    },
    (taskId) => runPollTask(services, taskId),
    (taskId) => BackgroundFetch.finish(taskId)
  );
}
