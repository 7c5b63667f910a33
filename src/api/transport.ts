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

/** Returns the `code` in the body of `response`, which stays readable. */
export async function readErrorCode(
  response: Response
): Promise<string | undefined> {
  const body = await response
    .clone()
    .json()
    .catch(() => null);
  return typeof body?.code === 'string' ? body.code : undefined;
}

/** The API never sends HTML, and its errors have a code. A captive portal or a proxy sent the rest. */
async function isFromApi(
  request: Request,
  response: Response
): Promise<boolean> {
  const contentType = response.headers.get('Content-Type') ?? '';
  if (response.ok) {
    return !contentType.includes('html');
  }
  // A response to HEAD has no body.
  return request.method === 'HEAD'
    ? contentType.includes('json')
    : (await readErrorCode(response)) !== undefined;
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
    if (response === null || !(await isFromApi(request, response))) {
      throw new NetworkError('unreachable');
    }
    if (response.status === UPGRADE_REQUIRED_STATUS) {
      throw new NetworkError('updateRequired');
    }
    return response;
  };
}
