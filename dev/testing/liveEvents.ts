import { act } from '@testing-library/react-native';
import type { LiveEvent } from '../../src/features/notifications/liveConnection';
import type { InMemoryApi } from '../in-memory-api/createInMemoryApi';
import { waitUntilSettled } from './interactions';

/** Delivers `event` on the app's current socket, as the server would. */
export async function sendLiveEvent(
  api: InMemoryApi,
  event: LiveEvent
): Promise<void> {
  act(() => api.sockets.at(-1)?.onmessage?.({ data: JSON.stringify(event) }));
  await waitUntilSettled();
}
