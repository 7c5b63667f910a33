import type { ServerConnection } from '../services';
import { NetworkError } from './errors';

export const REQUEST_TIMEOUT_MS = 15_000;
export const FILE_TRANSFER_TIMEOUT_MS = 120_000;

const UPGRADE_REQUIRED_STATUS = 426;

/** Resolves to the server's response, or rejects with a NetworkError. */
export type Transport = (
  request: Request,
  timeoutMs: number
) => Promise<Response>;

/** The API never sends HTML, so an HTML response comes from a captive portal or a proxy. */
function isFromApi(response: Response): boolean {
  const contentType = response.headers.get('Content-Type') ?? '';
  return response.ok
    ? !contentType.includes('html')
    : contentType.includes('json');
}

export function createTransport(server: ServerConnection): Transport {
  return async (request, timeoutMs) => {
    request.headers.set('App-Version', server.appVersion);
    const abortController = new AbortController();
    const timer = setTimeout(() => abortController.abort(), timeoutMs);
    const response = await server
      .fetch(request, { signal: abortController.signal })
      .catch(() => null);
    clearTimeout(timer);

    if (abortController.signal.aborted) {
      throw new NetworkError('timeout');
    }
    if (response === null || !isFromApi(response)) {
      throw new NetworkError('unreachable');
    }
    if (response.status === UPGRADE_REQUIRED_STATUS) {
      throw new NetworkError('updateRequired');
    }
    return response;
  };
}
