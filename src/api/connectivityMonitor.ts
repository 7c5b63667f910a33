import type { ServerConnection } from '../services';
import { NetworkError } from './errors';
import { REQUEST_TIMEOUT_MS, createTransport } from './transport';
import type { Transport } from './transport';

// Both count from the start of a request, and grow by the connection's measured latency.
const PROBE_DELAY_MS = 2_500;
const OFFLINE_DELAY_MS = 6_000;

const MIN_PROBE_INTERVAL_MS = 4_000;
const MAX_PROBE_INTERVAL_MS = 60_000;

interface ConnectivityMonitor {
  /** Reports the outcome of each request to this monitor. */
  transport: Transport;
  setHasNetwork(hasNetwork: boolean): void;
  /** Stops periodic probes. */
  pauseProbes(): void;
  /** If probes are paused, sends one at once and restarts them. */
  resumeProbes(): void;
}

/**
 * Any API response means online. The app is offline after the phone loses its network, a request
 * fails to reach the API, or no request gets a response for OFFLINE_DELAY_MS.
 */
export function createConnectivityMonitor(
  server: ServerConnection,
  onChange: (isOffline: boolean) => void,
  onUpdateRequiredChange: (isUpdateRequired: boolean) => void
): ConnectivityMonitor {
  const sendRequest = createTransport(server);
  let offlineSinceMs: number | null = null;
  let hasNetwork = true;
  let isPaused = false;
  let responseCount = 0;
  let latencyMs = 0;
  let lastProbeAtMs = 0;
  let probeTimer: ReturnType<typeof setTimeout> | undefined;

  function setOffline(isOffline: boolean): void {
    offlineSinceMs = isOffline ? (offlineSinceMs ?? Date.now()) : null;
    onChange(isOffline);
    scheduleProbe();
  }

  function getProbeAgeMs(): number {
    // The phone's clock can move backwards.
    return Math.abs(Date.now() - lastProbeAtMs);
  }

  function scheduleProbe(): void {
    clearTimeout(probeTimer);
    if (offlineSinceMs === null || !hasNetwork || isPaused) {
      return;
    }
    // The interval grows with the outage, because roaming data is paid for.
    const intervalMs = Math.min(
      Math.max((Date.now() - offlineSinceMs) / 4, MIN_PROBE_INTERVAL_MS),
      MAX_PROBE_INTERVAL_MS
    );
    const delayMs = Math.max(intervalMs - getProbeAgeMs(), 0);
    probeTimer = setTimeout(sendProbe, delayMs);
  }

  function sendProbe(): void {
    const sentAtMs = Date.now();
    lastProbeAtMs = sentAtMs;
    scheduleProbe();
    const request = new Request(`${server.apiUrl}/support`, { method: 'HEAD' });
    transport(request, REQUEST_TIMEOUT_MS).then(
      () => {
        latencyMs = Date.now() - sentAtMs;
        // Only a probe ends this state: another response can be to a request from before it.
        onUpdateRequiredChange(false);
      },
      // `transport` has recorded the failure.
      () => {}
    );
  }

  /** Distinguishes a slow endpoint or a long transfer from a lost connection. */
  function probeUnlessRecent(): void {
    if (offlineSinceMs === null && getProbeAgeMs() >= PROBE_DELAY_MS) {
      sendProbe();
    }
  }

  function recordResponse(sentAtMs: number): void {
    responseCount += 1;
    latencyMs = Math.min(latencyMs, Date.now() - sentAtMs);
    hasNetwork = true;
    setOffline(false);
  }

  const transport: Transport = async (request, timeoutMs) => {
    const sentAtMs = Date.now();
    const initialResponseCount = responseCount;
    const scheduleIfNoResponse = (callback: () => void, delayMs: number) =>
      setTimeout(() => {
        if (responseCount === initialResponseCount) {
          callback();
        }
      }, delayMs + latencyMs);

    const timers = [scheduleIfNoResponse(probeUnlessRecent, PROBE_DELAY_MS)];
    // A file transfer delays its probe, which therefore gets the whole of OFFLINE_DELAY_MS.
    if (timeoutMs <= REQUEST_TIMEOUT_MS) {
      timers.push(
        scheduleIfNoResponse(() => setOffline(true), OFFLINE_DELAY_MS)
      );
    }

    try {
      const response = await sendRequest(request, timeoutMs);
      recordResponse(sentAtMs);
      return response;
    } catch (error) {
      const reason = error instanceof NetworkError && error.reason;
      if (reason === 'timeout') {
        probeUnlessRecent();
      } else if (reason === 'updateRequired') {
        recordResponse(sentAtMs);
        onUpdateRequiredChange(true);
      } else {
        setOffline(true);
      }
      throw error;
    } finally {
      timers.forEach((timer) => clearTimeout(timer));
    }
  };

  return {
    transport,
    setHasNetwork(isConnected) {
      hasNetwork = isConnected;
      if (!hasNetwork) {
        setOffline(true);
      } else if (offlineSinceMs !== null && !isPaused) {
        sendProbe();
      }
    },
    pauseProbes() {
      isPaused = true;
      clearTimeout(probeTimer);
    },
    resumeProbes() {
      if (isPaused) {
        isPaused = false;
        // iOS reports no network change that happens in the background.
        hasNetwork = true;
        sendProbe();
      }
    },
  };
}
