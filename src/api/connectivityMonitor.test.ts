import { createInMemoryApi } from '../../dev/in-memory-api/createInMemoryApi';
import {
  delayResponse,
  dropRequest,
  stallRequest,
} from '../../dev/testing/network';
import { createConnectivityMonitor } from './connectivityMonitor';
import { FILE_TRANSFER_TIMEOUT_MS, REQUEST_TIMEOUT_MS } from './transport';

const HOUR_MS = 60 * 60 * 1000;

function createTestMonitor() {
  const api = createInMemoryApi();
  const onChange = jest.fn();
  const monitor = createConnectivityMonitor(api.connection, onChange, () => {});
  function startRequest(timeoutMs = REQUEST_TIMEOUT_MS): void {
    const request = new Request(`${api.connection.apiUrl}/me`);
    monitor.transport(request, timeoutMs).catch(() => {});
  }
  return { api, monitor, onChange, startRequest };
}

afterEach(() => jest.clearAllTimers());

test('a connection that responds to nothing is offline after 6 seconds', async () => {
  const { api, onChange, startRequest } = createTestMonitor();
  api.setNetwork(stallRequest);

  startRequest();
  await jest.advanceTimersByTimeAsync(6_000);

  expect(onChange).toHaveBeenLastCalledWith(true);
});

test.each([
  ['a slow request', 3_000, REQUEST_TIMEOUT_MS],
  ['a long upload', 5_000, FILE_TRANSFER_TIMEOUT_MS],
])(
  '%s stays online at a round trip of %i ms',
  async (_, roundTripMs, timeoutMs) => {
    const { api, onChange, startRequest } = createTestMonitor();
    api.setNetwork((request, deliverRequest) =>
      request.path === '/me'
        ? stallRequest()
        : delayResponse(roundTripMs)(request, deliverRequest)
    );

    startRequest(timeoutMs);
    await jest.advanceTimersByTimeAsync(2 * timeoutMs);

    expect(onChange).not.toHaveBeenCalledWith(true);
  }
);

test('a very slow connection stays online once its latency is measured', async () => {
  const { api, onChange, startRequest } = createTestMonitor();
  api.setNetwork(delayResponse(8_000));
  startRequest();
  await jest.advanceTimersByTimeAsync(20_000);
  onChange.mockClear();

  startRequest();
  await jest.advanceTimersByTimeAsync(20_000);

  expect(onChange).not.toHaveBeenCalledWith(true);
});

test('a response means online although the phone reported no network', async () => {
  const { monitor, onChange, startRequest } = createTestMonitor();
  monitor.setHasNetwork(false);

  startRequest();
  await jest.advanceTimersByTimeAsync(0);

  expect(onChange).toHaveBeenLastCalledWith(false);
});

test('stalled requests share one probe', async () => {
  const { api, startRequest } = createTestMonitor();
  api.setNetwork(delayResponse(3_000));

  startRequest();
  startRequest();
  await jest.advanceTimersByTimeAsync(10_000);

  expect(api.listRequests('/support')).toHaveLength(1);
});

describe('after an hour offline', () => {
  async function startOutage() {
    const testMonitor = createTestMonitor();
    const handleProbe = jest.fn(dropRequest);
    testMonitor.api.setNetwork(handleProbe);
    testMonitor.startRequest();
    await jest.advanceTimersByTimeAsync(HOUR_MS);
    handleProbe.mockClear();
    return { ...testMonitor, handleProbe };
  }

  test('one probe is sent a minute', async () => {
    const { handleProbe } = await startOutage();

    await jest.advanceTimersByTimeAsync(HOUR_MS);

    expect(handleProbe).toHaveBeenCalledTimes(60);
  });

  test('no probe is sent in the background', async () => {
    const { handleProbe, monitor } = await startOutage();

    monitor.pauseProbes();
    await jest.advanceTimersByTimeAsync(HOUR_MS);

    expect(handleProbe).not.toHaveBeenCalled();
  });

  test('a new network is probed at once', async () => {
    const { api, monitor, onChange } = await startOutage();
    api.setNetwork();

    monitor.setHasNetwork(true);
    await jest.advanceTimersByTimeAsync(0);

    expect(onChange).toHaveBeenLastCalledWith(false);
  });
});

test('probes continue if the first one after flight mode fails', async () => {
  const { api, monitor, onChange } = createTestMonitor();
  api.setNetwork(dropRequest);
  monitor.setHasNetwork(false);
  monitor.pauseProbes();
  monitor.resumeProbes();
  await jest.advanceTimersByTimeAsync(0);

  api.setNetwork();
  await jest.advanceTimersByTimeAsync(4_000);

  expect(onChange).toHaveBeenLastCalledWith(false);
});
