import type { Resource, ResourceVersions, Session } from '../../api';
import { logError } from '../../services';
import type {
  ErrorReporter,
  NotificationMessage,
  ServerConnection,
  Unsubscribe,
} from '../../services';

const NOT_AUTHENTICATED_CLOSE_CODE = 4401;
const FIRST_RETRY_DELAY_MS = 1_000;
const MAX_RETRY_DELAY_MS = 30_000;
// The server sends a heartbeat every 25 seconds.
const IDLE_TIMEOUT_MS = 60_000;

export type LiveEvent =
  | { type: 'ready'; resourceVersions: ResourceVersions }
  | { type: 'account_changed'; resources: Resource[]; version: string }
  | ({
      type: 'notification';
      isMuted: boolean;
    } & NotificationMessage);

/** `acknowledge` tells the server that a notification has reached the user. */
export type LiveEventHandler = (
  event: LiveEvent,
  acknowledge: (notificationId: string) => void
) => void;

interface LiveConnectionOptions {
  errorReporter: ErrorReporter;
  server: ServerConnection;
  session: Session;
  onEvent: LiveEventHandler;
}

/** Exponential backoff. The jitter spreads out the reconnections after a server restart. */
function computeRetryDelayMs(retryCount: number): number {
  const maxDelayMs = Math.min(
    FIRST_RETRY_DELAY_MS * 2 ** retryCount,
    MAX_RETRY_DELAY_MS
  );
  return maxDelayMs * (1 - Math.random() / 2);
}

/** Keeps an authenticated WebSocket open until the returned function is called. */
export function openLiveConnection({
  errorReporter,
  server,
  session,
  onEvent,
}: LiveConnectionOptions): Unsubscribe {
  const url = `${server.apiUrl.replace(/^http/, 'ws')}/live`;
  let socket: WebSocket;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let idleTimer: ReturnType<typeof setTimeout> | undefined;
  let retryCount = 0;
  let isStopped = false;

  // The token is sent as a message, because proxies log URLs.
  function sendAccessToken(): void {
    const accessToken = session.getAccessToken();
    socket.send(JSON.stringify({ type: 'authenticate', accessToken }));
  }

  function sendAcknowledgement(notificationId: string): void {
    socket.send(JSON.stringify({ type: 'acknowledge', notificationId }));
  }

  function handleMessage(message: LiveEvent | { type: 'heartbeat' }): void {
    retryCount = 0;
    restartIdleTimer();
    if (message.type !== 'heartbeat') {
      onEvent(message, sendAcknowledgement);
    }
  }

  async function reconnect(closeCode?: number): Promise<void> {
    closeSocket();
    if (closeCode === NOT_AUTHENTICATED_CLOSE_CODE) {
      // A revoked login ends the session. Any other failure recurs on the next attempt.
      await session
        .refreshTokens()
        .catch((error) => logError(errorReporter, 'refreshTokens', error));
    }
    if (!isStopped) {
      retryTimer = setTimeout(openSocket, computeRetryDelayMs(retryCount));
      retryCount += 1;
    }
  }

  // A mobile network can drop a connection with no close event.
  function restartIdleTimer(): void {
    clearTimeout(idleTimer);
    idleTimer = setTimeout(() => reconnect(), IDLE_TIMEOUT_MS);
  }

  function openSocket(): void {
    socket = server.openWebSocket(url);
    socket.onopen = sendAccessToken;
    socket.onmessage = ({ data }) => handleMessage(JSON.parse(data));
    socket.onclose = ({ code }) => reconnect(code);
    restartIdleTimer();
  }

  function closeSocket(): void {
    clearTimeout(idleTimer);
    socket.onopen = null;
    socket.onmessage = null;
    socket.onclose = null;
    socket.close();
  }

  openSocket();
  return () => {
    isStopped = true;
    clearTimeout(retryTimer);
    closeSocket();
  };
}
