import {
  emitNativeEvent,
  hangForever,
  mockServer,
} from '../../../dev/testing/native';
import { netInfoModule } from '../../../dev/testing/native/modules/netInfo';
import { createNetworkMonitor } from './networkMonitor';

async function subscribeToNetwork() {
  const listener = jest.fn();
  const unsubscribe = createNetworkMonitor().subscribe(listener);
  await jest.advanceTimersByTimeAsync(0);
  return { listener, unsubscribe };
}

function emitNetworkState(type, isConnected) {
  emitNativeEvent('netInfo.networkStatusDidChange', { type, isConnected });
}

test('a launch with no network is reported', async () => {
  netInfoModule.getCurrentState.mockResolvedValue({
    type: 'none',
    isConnected: false,
  });

  const { listener } = await subscribeToNetwork();

  expect(listener).toHaveBeenLastCalledWith(false);
});

test('a lost network is reported', async () => {
  const { listener } = await subscribeToNetwork();

  emitNetworkState('none', false);

  expect(listener).toHaveBeenLastCalledWith(false);
});

test('an unknown state counts as connected', async () => {
  const { listener } = await subscribeToNetwork();
  emitNetworkState('none', false);

  emitNetworkState('unknown', null);

  expect(listener).toHaveBeenLastCalledWith(true);
});

test('a first read that hangs does not block later changes', async () => {
  netInfoModule.getCurrentState.mockImplementation(hangForever);
  const { listener } = await subscribeToNetwork();

  emitNetworkState('none', false);

  expect(listener.mock.calls).toEqual([[false]]);
});

test('the library polls no third party', async () => {
  await subscribeToNetwork();

  await jest.advanceTimersByTimeAsync(5 * 60_000);

  expect(mockServer.requests).toEqual([]);
});
