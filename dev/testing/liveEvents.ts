import { act } from '@testing-library/react-native';
import type { Resource } from '../../src/api';
import type { NotificationMessage } from '../../src/services';
import type { InMemoryApi } from '../in-memory-api/createInMemoryApi';
import { waitUntilSettled } from './interactions';

type UnversionedEvent =
  | { type: 'ready' }
  | { type: 'account_changed'; resources: Resource[] }
  | ({ type: 'notification'; isMuted: boolean } & NotificationMessage);

let eventCount = 0;

/** Delivers `event` on the app's current socket, with the versions that the server would add. */
export async function sendLiveEvent(
  api: InMemoryApi,
  event: UnversionedEvent
): Promise<void> {
  eventCount += 1;
  const versionFields =
    event.type === 'ready'
      ? { resourceVersions: api.state.resourceVersions }
      : { version: `event-${eventCount}` };
  const data = JSON.stringify({ ...event, ...versionFields });
  act(() => api.sockets.at(-1)?.onmessage?.({ data }));
  await waitUntilSettled();
}

export function publishAccountChange(
  api: InMemoryApi,
  resource: Resource
): Promise<void> {
  return sendLiveEvent(api, { type: 'account_changed', resources: [resource] });
}
