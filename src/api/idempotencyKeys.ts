import uuid from 'react-native-uuid';
import { NetworkError, UnconfirmedWriteError } from './errors';
import { readErrorCode } from './transport';
import type { Transport } from './transport';

const KEY_HEADER = 'Idempotency-Key';

/** POST requests that only fetch a value or a token, and so have no outcome to confirm. */
const READ_ONLY_PATH =
  /\/(\w+-payload|challenge|outcome|password\/verify|poll-token|provisioning-sessions|(\w+-)?quotes|recipient-lookups|refresh|reveal|signin|step-up-challenges)$/;

/** Errors that tell the user about the earlier attempt, and so finish its key. */
const FINAL_ERROR_CODES = ['idempotency_key_reused', 'outcome_unknown'];

/** Returns up to two segments of `path`, such as "/cards/42/" for "/cards/42/freeze". */
function getResourcePath(path: string): string {
  return `${path.split('/').slice(0, 3).join('/')}/`;
}

/**
 * Gives every write an Idempotency-Key, unless it has one. If its outcome is unknown, the next attempt
 * takes the same key, whatever its body: the server then replays the first response, or reports
 * that the first attempt succeeded with other input, or runs the write if it never arrived.
 */
export function addIdempotencyKeys(
  apiUrl: string,
  transport: Transport
): Transport {
  const unconfirmedWrites = new Map<string, { path: string; key: string }>();

  /** After a payee is added and removed, adding it again is a new action and not a retry. */
  function deleteResourceKeys(path: string): void {
    unconfirmedWrites.forEach((write, operation) => {
      if (getResourcePath(path).startsWith(getResourcePath(write.path))) {
        unconfirmedWrites.delete(operation);
      }
    });
  }

  return async (request, timeoutMs) => {
    const { headers, method } = request;
    const path = request.url.slice(apiUrl.length);
    if (
      method === 'GET' ||
      READ_ONLY_PATH.test(path) ||
      headers.has(KEY_HEADER)
    ) {
      return transport(request, timeoutMs);
    }

    const operation = `${method} ${path}`;
    const key = unconfirmedWrites.get(operation)?.key ?? uuid.v4();
    headers.set(KEY_HEADER, key);

    function retainKey(): void {
      // Another PUT or PATCH overwrites this one, so it must run under a new key.
      if (method === 'POST' || method === 'DELETE') {
        unconfirmedWrites.set(operation, { path, key });
      }
    }

    const response = await transport(request, timeoutMs).catch((error) => {
      if (!(error instanceof NetworkError)) {
        throw error;
      }
      retainKey();
      throw new UnconfirmedWriteError(error.reason);
    });
    if (response.ok) {
      deleteResourceKeys(path);
      return response;
    }

    const code = (await readErrorCode(response)) ?? '';
    if (FINAL_ERROR_CODES.includes(code)) {
      unconfirmedWrites.delete(operation);
    } else if (code === 'action_in_progress') {
      // The phone repeated the request by itself, and its first attempt is still running.
      retainKey();
    }
    return response;
  };
}
