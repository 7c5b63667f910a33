import type { Schemas } from '../../../src/api';
import { createNativeServices } from '../../../src/services/native/createNativeServices';
import { startHeadlessTask } from './modules/headlessTasks';
import { notificationModule } from './modules/localNotifications';
import { mockServer } from './modules/networking';

export const TASK_ID = 'react-native-background-fetch';
export const POLL_TOKEN = { token: 'poll-1', cursor: '2027-01-08T09:00:00Z' };
export const NEXT_CURSOR = '2027-01-08T09:14:00Z';

/** Creates the services as index.js does, and a session's PushService. */
export function startProcess(pollToken = POLL_TOKEN) {
  const services = createNativeServices();
  const requests = {
    registerPushToken: jest.fn(),
    issuePollToken: jest.fn(async () => pollToken),
  };
  const pushService = services.createPushService(requests);
  return {
    services,
    requests,
    pushService,
    registerPhone: async () =>
      pushService.register(await pushService.getToken()),
    runHeadlessTask: (timeout = false) =>
      startHeadlessTask('BackgroundFetch', { taskId: TASK_ID, timeout }),
  };
}

export function respondToPolls(
  ...notifications: Schemas['Notification'][]
): void {
  mockServer.respondWithJson({ notifications, cursor: NEXT_CURSOR });
}

export function listDisplayedIds(): string[] {
  return notificationModule!.displayNotification.mock.calls.map(
    ([notification]) => (notification as { id: string }).id
  );
}
